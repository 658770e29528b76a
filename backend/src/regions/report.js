// What the region commands print.
import { areSideBySide, boxText } from './boxes.js';

const STEP_TITLES = {
  download: 'Downloading',
  cut: 'Cutting',
  search: 'Search entries',
  tiles: 'Street tiles',
  roads: 'Road graph',
};
const BAR_WIDTH = 30;

/** A bar that is redrawn on a terminal. A log gets one line for each finished step. */
export function progressBar(stream) {
  let shown;
  return (step, share) => {
    const bar = '#'.repeat(Math.min(share, 1) * BAR_WIDTH).padEnd(BAR_WIDTH, '.');
    const line = `${STEP_TITLES[step].padEnd(15)}[${bar}] ${Math.floor(share * 100)}%`;
    if (line !== shown && (stream.isTTY || share === 1))
      stream.write(`${stream.isTTY ? '\r' : ''}${line}${share === 1 ? '\n' : ''}`);
    shown = line;
  };
}

const number = (value) => value.toLocaleString('en');

export function describeRegion({ box, dataDate, hasSearch, hasRoads, counts, listings }) {
  const rows = [['Covers', boxText(box)]];
  if (!hasSearch) rows.push(['Holds', 'street tiles only']);
  else {
    const { poi, street, address } = counts;
    rows.push(
      ['Data from', dataDate],
      ['Search', `${number(poi)} named places, ${number(street)} streets, ${number(address)} addresses`],
      ['Drive times', hasRoads ? 'yes' : 'no: the extract has no roads, or this platform has no routing engine'],
    );
  }
  if (listings) {
    const { added, updated, withdrawn, outdated } = listings;
    rows.push([
      'Gluten-free',
      `${added} added, ${updated} updated, ${withdrawn} withdrawn, ${outdated} left to newer data`,
    ]);
  }
  return rows.map(([label, value]) => `  ${label.padEnd(13)}${value}`).join('\n');
}

/** Each region has a road graph of its own, which an operator who adds the one next door would not expect. */
export function describeNeighbours({ box, hasRoads }, regions) {
  const names = regions
    .filter((other) => hasRoads && other.hasRoads && areSideBySide(box, other.box))
    .map(({ name }) => name);
  if (names.length === 0) return '';
  return (
    `\n\nIt borders ${names.join(', ')}. A drive from one region to another gets no time. ` +
    'For that, add one extract that covers both, or join theirs with `osmium merge`.'
  );
}
