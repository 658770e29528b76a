// Builds one road graph for a region and those that roads may lead to, so that a drive between them gets a time.
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../http/errors.js';
import { centreOf, distanceToBoxM, overlapOf } from '../boxes.js';
import { currentRegions, REGION_FILES } from '../catalog.js';
import { withSteps } from '../import/runStep.js';
import { inWorkFolder, moveIntoPlace, retire } from '../storage.js';
import { joinedFolder, joinedGraphs, memberIdOf, MEMBERS_FILE } from './joinedGraphs.js';

// About ten large cities with their provinces' main roads. It keeps an import's cost from growing with the server.
const MAX_JOINED_BYTES = 150e6;

/** The files that a region adds to a graph, each with an `id` that copies of it share. */
const roadFilesOf = (region) =>
  [
    { id: memberIdOf(region), file: path.join(region.folder, REGION_FILES.ownRoads) },
    { id: region.extract.id, file: path.join(region.folder, REGION_FILES.mainRoads) },
  ]
    .map((one) => ({ ...one, dataDate: region.dataDate, bytes: statSync(one.file, { throwIfNoEntry: false })?.size }))
    .filter(({ bytes }) => bytes);

const filesOfAll = (regions) => [...new Map(regions.flatMap(roadFilesOf).map((one) => [one.id, one])).values()];

/** A region and the nearest of those whose extracts touch its own, directly or through others of the group. */
function groupAround(region, regions) {
  const awayM = ({ box }) => distanceToBoxM(box, centreOf(region.box));
  const nearestFirst = regions.toSorted((a, b) => awayM(a) - awayM(b));
  const group = [region];
  const touchesGroup = (other) =>
    !group.includes(other) && group.some(({ extract }) => overlapOf(extract.box, other.extract.box));
  for (let next; (next = nearestFirst.find(touchesGroup));) {
    const bytes = filesOfAll([...group, next]).reduce((sum, file) => sum + file.bytes, 0);
    if (group.length > 1 && bytes > MAX_JOINED_BYTES) break;
    group.push(next);
  }
  return group;
}

/** Deletes the graphs that join nothing any more, or nothing that a newer one does not. */
export async function pruneJoinedGraphs(server) {
  const graphs = joinedGraphs(server, await currentRegions(server));
  for (const [i, graph] of graphs.entries()) {
    const isWithin = (newer) => graph.members.every((member) => newer.members.includes(member));
    if (graph.members.length < 2 || graphs.slice(0, i).some(isWithin)) await retire(server, graph);
  }
}

async function buildGraph(server, group, folder, steps) {
  const pbfFile = path.join(folder, 'merged.osm.pbf');
  await steps.run('merge', { sources: filesOfAll(group), outFile: pbfFile });
  await steps.run('roads', { pbfFile, folder });
  await rm(pbfFile);
  await writeFile(path.join(folder, MEMBERS_FILE), JSON.stringify(group.map(memberIdOf)));
  await mkdir(joinedFolder(server), { recursive: true });
  await moveIntoPlace(folder, path.join(joinedFolder(server), `${Date.now()}-${randomUUID()}`));
}

/** Gives the names of the regions that `name` is `joinedTo`, or the `joinProblem`, which leaves the region in service. */
export async function joinRoads(server, name, { report = () => {}, signal, isBackground }) {
  // Regions that 0.1.0 imported have no `extract`, and kept no roads to join.
  const regions = (await currentRegions(server)).filter(({ hasRoads, extract }) => hasRoads && extract);
  const region = regions.find((one) => one.name === name);
  const group = region ? groupAround(region, regions) : [];
  const options = { signal, isBackground, report: (step, share) => report(step === 'roads' ? 'join' : step, share) };
  try {
    if (group.length > 1)
      await inWorkFolder(server, (folder) => withSteps(options, (steps) => buildGraph(server, group, folder, steps)));
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    return { joinedTo: [], joinProblem: error.message };
  }
  await pruneJoinedGraphs(server);
  return { joinedTo: group.slice(1).map((other) => other.name) };
}
