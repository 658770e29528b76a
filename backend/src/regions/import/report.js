// What the region commands print.
import { areSideBySide, boxText } from '../boxes.js';

const STEP_TITLES = {
  download: 'Downloading',
  scan: 'Reading',
  search: 'Search entries',
  tiles: 'Street tiles',
  roads: 'Road graph',
  merge: 'Joining roads',
  join: 'Joined graph',
};
const BAR_WIDTH = 30;

/** A bar that is redrawn on a terminal. A log gets one line for each finished step. */
export function progressBar(stream) {
  let shown;
  return (step, share) => {
    if (!STEP_TITLES[step]) return;
    const bar = '#'.repeat(Math.min(share, 1) * BAR_WIDTH).padEnd(BAR_WIDTH, '.');
    const line = `${STEP_TITLES[step].padEnd(15)}[${bar}] ${Math.floor(share * 100)}%`;
    if (line !== shown && (stream.isTTY || share === 1))
      stream.write(`${stream.isTTY ? '\r' : ''}${line}${share === 1 ? '\n' : ''}`);
    shown = line;
  };
}

const number = (value) => value.toLocaleString('en');

export function describeRegion({ box, dataDate, hasSearch, hasRoads, counts, listings, automatic }) {
  const rows = [['Covers', boxText(box)]];
  if (automatic) rows.push(['Added', 'for a trip, from MAP_SOURCE']);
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

/** Which drives to other regions get a time, after an import. */
export function describeNeighbours({ box, hasRoads, joinedTo, joinProblem }, regions) {
  const unjoinable = regions
    .filter((other) => hasRoads && other.hasRoads && !other.extract && areSideBySide(box, other.box))
    .map(({ name }) => name);
  return [
    joinedTo.length > 0 && `Its roads are joined to those of ${joinedTo.join(', ')}.`,
    joinProblem && `Its roads were not joined to other regions’. ${joinProblem}`,
    unjoinable.length > 0 &&
      `It borders ${unjoinable.join(', ')}, which an earlier version imported. ` +
        'Add that again for drive times from one to the other.',
  ]
    .filter(Boolean)
    .map((line) => `\n\n${line}`)
    .join('');
}
