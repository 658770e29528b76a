// Fills pages with rows. A row is `{ height, draw(top) }`, and a page break never cuts one.
import PDFDocument from 'pdfkit';
import { breakLines, drawLine } from './typesetting.js';

const LEADING = 1.42;
const BASELINE = 1.05;

export const heightOf = (rows) => rows.reduce((sum, { height }) => sum + height, 0);

export const gap = (height) => ({ height, isGap: true, draw() {} });

/** One row that holds these `columns` of rows, side by side. */
export const together = (...columns) => ({
  height: Math.max(...columns.map(heightOf)),
  draw(top) {
    for (const rows of columns) rows.reduce((y, row) => (row.draw(y), y + row.height), top);
  },
});

export class Pages {
  /** The rows that head a page when `add` runs over onto it. */
  runningHead = [];
  #y = 0;

  constructor(sizes, { title, language }) {
    this.sizes = sizes;
    const options = { size: sizes.paper, margin: 0, font: null, autoFirstPage: false, bufferPages: true };
    this.doc = new PDFDocument({ ...options, info: { Title: title }, lang: language, displayTitle: true });
  }

  get room() {
    return this.sizes.bottom - this.#y;
  }

  get pageHeight() {
    return this.sizes.bottom - this.sizes.margin;
  }

  newPage() {
    this.doc.addPage();
    this.#y = this.sizes.margin;
  }

  /** A row for each line of `text`. `indent` and `width` are within the page's column. */
  text(text, style, { indent = 0, width = this.sizes.column - indent, align } = {}) {
    const x = this.sizes.margin + indent;
    return (text ? breakLines(this.doc, text, style, width) : []).map((line) => ({
      height: style.size * (style.leading ?? LEADING),
      draw: (top) => drawLine(this.doc, line, style, { x, baseline: top + style.size * BASELINE, width, align }),
    }));
  }

  #draw(row) {
    row.draw(this.#y);
    this.#y += row.height;
  }

  #runOver() {
    this.newPage();
    for (const row of this.runningHead) this.#draw(row);
  }

  /** Keeps the rows on one page, unless they would fill more than half of it. */
  add(rows) {
    if (heightOf(rows) > this.room && heightOf(rows) < this.pageHeight / 2) this.#runOver();
    for (const row of rows) {
      if (row.height > this.room && row.isGap) continue;
      if (row.height > this.room) this.#runOver();
      this.#draw(row);
    }
  }
}
