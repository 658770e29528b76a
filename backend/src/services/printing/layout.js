// Sets the content of a printed plan: the overview, the days and the dining cards.
import { buffer } from 'node:stream/consumers';
import { STOP_COLORS } from '../../../../domain/places/stopColors.js';
import { gap, heightOf, Pages, together } from './pages.js';

const COLORS = { text: '#1F1F1F', muted: '#50575E', line: '#CDD3D8', green: '#346819', brown: '#7B4626' };

// Colour is never the only signal, since many printers have none.
const STYLES = {
  cover: { size: 26, bold: true, leading: 1.25 },
  heading: { size: 17, bold: true, leading: 1.3 },
  kicker: { size: 9.5, bold: true, color: COLORS.brown },
  lead: { size: 12 },
  title: { size: 11.5, bold: true },
  name: { size: 9.5, bold: true },
  stay: { size: 10, bold: true },
  kind: { size: 9, color: COLORS.brown },
  body: { size: 9.5 },
  quiet: { size: 9, color: COLORS.muted },
  claim: { size: 9.5, bold: true, color: COLORS.green },
  caution: { size: 9.5, bold: true, color: '#855400' },
  danger: { size: 9.5, bold: true, color: '#B80F2A' },
  number: { size: 8, bold: true, color: '#FFFFFF' },
  cardHeadline: { size: 21, bold: true, color: COLORS.green, leading: 1.4 },
  card: { size: 13, leading: 1.55 },
};
const FOOTER = { size: 8, color: COLORS.muted };
const SUMMARY_COLUMNS = [0.12, 0.19, 0.27, 0.42];

class Layout extends Pages {
  /** The language of the place that is being set, which decides how Chinese characters are drawn. */
  language;

  scaled = (points) => points * this.sizes.typeScale;

  styled(kind, text, { style, ...box } = {}) {
    const { size, ...rest } = STYLES[kind];
    // Headings and cards are large already, and a card has to stay on one page.
    const scaled = size > 12 ? size * Math.sqrt(this.sizes.typeScale) : this.scaled(size);
    return this.text(text, { color: COLORS.text, language: this.language, ...rest, size: scaled, ...style }, box);
  }

  lines = (lines, box) => lines.flatMap(([kind, text]) => this.styled(kind, text, box));

  rule(space, color = COLORS.line, thickness = 0.5) {
    const { margin, column } = this.sizes;
    return { height: 2 * space, draw: (top) => this.doc.rect(margin, top + space, column, thickness).fill(color) };
  }

  /** The rows, with a bar down their side. */
  barred = (rows, indent, color) =>
    rows.map(({ height, draw }) => ({
      height,
      draw: (top) => {
        this.doc.rect(this.sizes.margin + indent, top, 2, height + 0.3).fill(color);
        draw(top);
      },
    }));

  map(picture, { width, height }) {
    const x = this.sizes.margin + this.sizes.column - width;
    const draw = (top) => {
      this.doc.save().roundedRect(x, top, width, height, 8).clip();
      this.doc.image(Buffer.from(picture), x, top, { width, height }).restore();
      this.doc.roundedRect(x, top, width, height, 8).lineWidth(0.5).stroke(COLORS.line);
    };
    return picture ? [{ height, draw }] : [];
  }

  bookmark = (title) => ({ height: 0, draw: () => this.doc.outline.addItem(title) });
}

function summaryRow(layout, cells) {
  const { column } = layout.sizes;
  const columns = cells.map((text, i) => {
    const indent = column * SUMMARY_COLUMNS.slice(0, i).reduce((sum, share) => sum + share, 0);
    return layout.styled(i === 0 ? 'name' : 'body', text, { indent, width: column * SUMMARY_COLUMNS[i] - 6 });
  });
  return [together(...columns), layout.rule(3)];
}

function addOverview(layout, content, picture) {
  layout.language = content.days[0].language;
  layout.newPage();
  layout.add([
    ...layout.styled('kicker', content.kicker),
    ...layout.styled('cover', content.title),
    gap(4),
    ...layout.styled('lead', content.dates),
    gap(14),
    ...layout.map(picture, layout.sizes.routeMap),
    gap(14),
  ]);
  const caveats = layout.lines(
    [
      ['body', content.notice],
      ['quiet', content.printed],
    ],
    { indent: 10 },
  );
  layout.add([...layout.barred(caveats, 0, COLORS.brown), gap(12)]);
  if (content.note) layout.add([...layout.styled('body', content.note), gap(12)]);
  layout.add([layout.rule(3)]);
  for (const day of content.days) layout.add(summaryRow(layout, day.summary));
}

const planBRows = (layout, lines, indent) =>
  lines.length > 0 ? [gap(5), ...layout.barred(layout.lines(lines, { indent: indent + 9 }), indent, COLORS.line)] : [];

/** A stop's time and number stand beside its first line. The number is the one on its pin. */
function stopRows(layout, { time, number, type, lines, planB }, timeWidth) {
  const radius = layout.scaled(7.5);
  const indent = timeWidth + 2 * radius + 8;
  const x = layout.sizes.margin + timeWidth + radius;
  const disc = {
    height: layout.scaled(2.8),
    draw: (top) => layout.doc.circle(x, top + radius * 1.1, radius).fill(STOP_COLORS[type]),
  };
  const label = layout.styled('number', String(number), { indent: timeWidth - radius, width: 4 * radius, align: 0.5 });
  const [first, ...rest] = layout.lines(lines, { indent });
  const start = together(layout.styled('title', time), [disc, ...label], [first]);
  return [layout.rule(7), start, ...rest, ...planBRows(layout, planB, indent)];
}

function dayHead(layout, day, picture) {
  const { column, dayMap } = layout.sizes;
  const box = { width: picture ? column - dayMap.width - 18 : column };
  const heading = [
    ...layout.styled('kicker', day.kicker, box),
    ...layout.styled('heading', day.title, box),
    ...day.stay.flatMap((line) => [gap(line[0] === 'stay' ? 9 : 0), ...layout.lines([line], box)]),
  ];
  const note = day.note ? [gap(8), ...layout.styled('body', day.note)] : [];
  return [layout.bookmark(`${day.kicker} · ${day.title}`), together(heading, layout.map(picture, dayMap)), ...note];
}

/** A day stays on one page if it can, so that its sheet can go in a pocket. */
function addDay(layout, day, picture, isFirst) {
  layout.language = day.language;
  layout.runningHead = layout.styled('kicker', day.continued);
  const longestTime = Math.max(0, ...day.stops.map(({ time }) => time?.length ?? 0));
  const timeWidth = layout.scaled(longestTime * 7.6);
  const blocks = [
    dayHead(layout, day, picture),
    ...day.stops.map((stop) => stopRows(layout, stop, timeWidth)),
    day.planB.length > 0 ? [layout.rule(7), ...planBRows(layout, day.planB, 0)] : [],
  ];
  const divider = layout.rule(16, COLORS.text, 1);
  const height = heightOf(blocks.flat());
  const needed = height > layout.pageHeight ? 0.6 * layout.pageHeight : height + divider.height;
  if (isFirst || needed > layout.room) layout.newPage();
  else layout.add([divider]);
  for (const rows of blocks) layout.add(rows);
}

function sectionRows(layout, kind, { text, items = [] }, style) {
  const hang = layout.scaled(14);
  const box = { style, indent: style.rightToLeft ? 0 : hang, width: layout.sizes.column - hang };
  const item = (line) => together(layout.styled(kind, '•', { style }), layout.styled(kind, line, box));
  return [...layout.styled(kind, text, { style: { ...style, bold: items.length > 0 } }), ...items.map(item)];
}

function addCard(layout, card) {
  const { headline, sections, rightToLeft, english } = card;
  layout.language = card.language;
  layout.runningHead = [];
  layout.newPage();
  const style = { rightToLeft };
  layout.add([
    layout.bookmark(card.kicker),
    ...layout.styled('kicker', card.kicker),
    ...layout.styled('quiet', english && card.caveat),
    gap(12),
    ...layout.styled('cardHeadline', headline, { style }),
  ]);
  for (const section of sections) layout.add([gap(9), ...sectionRows(layout, 'card', section, style)]);
  if (!english) return;
  layout.add([
    layout.rule(14),
    ...layout.styled('kicker', card.englishTitle),
    ...layout.styled('name', english.headline),
    ...english.sections.flatMap((section) => [gap(3), ...sectionRows(layout, 'quiet', section, {})]),
  ]);
}

function addFooters(layout, { title, pageText }) {
  const { doc, sizes } = layout;
  const { count } = doc.bufferedPageRange();
  const about = layout.text(title, { ...FOOTER, language: layout.language }, { width: sizes.column - 90 });
  for (let i = 0; i < count; i += 1) {
    doc.switchToPage(i);
    const number = layout.text(pageText(i + 1, count), FOOTER, { align: 1 });
    together(about.slice(0, 1), number).draw(sizes.bottom + 16);
  }
}

/** The PDF of what `contentOf` gives. `maps` has JPEG pictures: the `route`, and one or null for each of the `days`. */
export function layOut(content, maps, sizes, language) {
  const layout = new Layout(sizes, { title: content.title, language });
  addOverview(layout, content, maps.route);
  for (const [i, day] of content.days.entries()) addDay(layout, day, maps.days[i], i === 0);
  for (const card of content.cards) addCard(layout, card);
  addFooters(layout, content);
  layout.doc.end();
  return buffer(layout.doc);
}
