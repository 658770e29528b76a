import { toInstant } from '../../../domain/dates.js';
import { calendarDate } from '../../../domain/schemas/common.js';
import { typedPath } from '../config/paths.js';
import { OperatorError } from '../http/errors.js';
import { areaFromOptions } from '../regions/import/areaOptions.js';
import { describeNeighbours, describeRegion, progressBar } from '../regions/import/report.js';
import { isUrl, nameOfSource, slugOf } from '../regions/import/source.js';
import {
  addRegion,
  currentRegions,
  damagedRegions,
  folderBytes,
  overlapOf,
  regionsFolder,
  removeRegion,
} from '../regions/index.js';
import { pruneJoinedGraphs } from '../regions/roads/joinRoads.js';

const text = { type: 'string' };

async function add(server, [given], { date, ...options }) {
  if (!isUrl(given) && given.includes('://')) throw new OperatorError('Give a file, or an http or https address.');
  const source = isUrl(given) ? given : typedPath(given);
  const { cutTo, city } = areaFromOptions(options);
  const name = slugOf(options.name ?? city?.name ?? nameOfSource(source));
  if (!name) throw new OperatorError('Give the region a name with --name.');
  if (date !== undefined && (!calendarDate('').safeParse(date).success || date > toInstant(server.now())))
    throw new OperatorError('--date takes a day that has come, as YYYY-MM-DD.');
  const namesake = (await currentRegions(server)).find((region) => region.name === name);
  if (namesake && cutTo && !options.name && !overlapOf(cutTo, namesake.box))
    throw new OperatorError(
      `A region called ${name} covers another area. Give this one its own --name, or --name ${name} to replace it.`,
    );
  if (city) console.log(`Cutting around ${[city.name, city.region, city.country].filter(Boolean).join(', ')}.`);

  const startedAt = performance.now();
  const region = await addRegion(server, { source, name, cutTo, date, report: progressBar(process.stdout) });
  const seconds = Math.ceil((performance.now() - startedAt) / 1000);
  console.log(`\nImported ${name} into ${regionsFolder(server)} in ${seconds} s. Running servers use it from now on.`);
  if (namesake) console.log('It replaces the earlier region of that name.');
  console.log(describeRegion(region) + describeNeighbours(region, await currentRegions(server)));
}

export default [
  {
    name: 'region add',
    args: ['FILE_OR_URL'],
    usage: '[--around CITY [--radius KM] | --box=WEST,SOUTH,EAST,NORTH] [--name NAME] [--date YYYY-MM-DD]',
    summary: 'Import streets, search, gluten-free places and roads from an .osm.pbf, or tiles from a .pmtiles.',
    options: { around: text, radius: text, box: text, name: text, date: text },
    run: add,
  },
  {
    name: 'region list',
    summary: 'Show the imported regions.',
    async run(server) {
      const regions = await currentRegions(server);
      const damaged = damagedRegions(server);
      for (const { name, damagedFile } of damaged)
        console.log(
          `${name} is damaged and not in use: its ${damagedFile} cannot be read. Add it again, or remove it.`,
        );
      if (regions.length + damaged.length === 0)
        console.log('There are no regions. Add one with `region add FILE_OR_URL`.');
      for (const region of regions)
        console.log(
          `${region.name} (${Math.ceil((await folderBytes(region.folder)) / 1e6)} MB)\n${describeRegion(region)}`,
        );
    },
  },
  {
    name: 'region remove',
    args: ['NAME'],
    summary: 'Remove a region’s streets, search entries and roads. Its gluten-free places stay.',
    async run(server, [name]) {
      if (!(await removeRegion(server, slugOf(name))))
        throw new OperatorError(`There is no region called "${name}". See \`region list\`.`);
      await pruneJoinedGraphs(server);
      console.log(`Removed ${name}.`);
    },
  },
];
