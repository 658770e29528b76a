import path from 'node:path';
import { LRUCache } from 'lru-cache';
import { boxHolds, distanceM, pointText } from '../../../../domain/geo/points.js';
import { shorterOrder } from '../../../../domain/trips/shortening.js';
import { ApiError } from '../../http/errors.js';
import { perServer } from '../../runtime.js';
import { widened } from '../boxes.js';
import { currentRegions, REGION_FILES } from '../catalog.js';
import { engineFolder } from './engine.js';
import { joinedGraphs } from './joinedGraphs.js';
import { routerOf } from './router.js';

const CACHE_BYTES = 8e6;
const BYTES_PER_ROUTE = 400;
// Both ends may be moved up to 1 km to reach a road. A drive that covers little of the gap says nothing about it.
const MIN_SHARE_OF_GAP = 0.5;
const WALKABLE_M = 300;
const ESTIMATE_SLACK_DEGREES = 0.01;

const routeCache = perServer(
  () =>
    new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ route }) => BYTES_PER_ROUTE + (route?.polyline.length ?? 0),
    }),
);

// A DATA_DIR can come from a platform that had one.
const hasEngine = perServer(() => Boolean(engineFolder()));

/** An estimated box has a margin in proportion to its size, so the boxes of two halves reach less far than the whole's. */
const joinedBoxOf = ({ box, isBoxEstimated }) => (isBoxEstimated ? widened(box, ESTIMATE_SLACK_DEGREES) : box);

/** The graphs whose regions hold all the points. Joined ones go first, since the best way may leave a region. */
async function graphsHolding(server, points) {
  const regions = (hasEngine(server) ? await currentRegions(server) : []).filter(({ hasRoads }) => hasRoads);
  const joined = joinedGraphs(server, regions).map(({ folder, members }) => ({
    folder,
    boxes: members.map(joinedBoxOf),
  }));
  return [...joined, ...regions.map(({ folder, box }) => ({ folder, boxes: [box] }))]
    .filter(({ boxes }) => points.every((point) => boxes.some((box) => boxHolds(box, point))))
    .map(({ folder }) => path.join(folder, REGION_FILES.roads));
}

/** The first graph's answer that is not null, or the `reason` why there is none. */
async function firstAnswer(server, points, askGraph) {
  let reason = 'no_coverage';
  for (const graphFolder of await graphsHolding(server, points)) {
    try {
      const answer = await askGraph(graphFolder);
      if (answer) return { answer };
      if (reason === 'no_coverage') reason = 'no_road';
    } catch (error) {
      if (error instanceof ApiError) throw error;
      server.log.warn({ problem: error.message }, 'routing failed');
      reason = 'engine_failed';
    }
  }
  return { reason };
}

/** The route by car or on foot, or `available: false` with a `reason`. It throws only when the engine is too busy. */
export async function routeBetween(server, from, to, { mode = 'drive', isSignedIn = true } = {}) {
  const points = [from, to].map(({ lat, lng }) => ({ lat, lng }));
  const straightLineM = Math.round(distanceM(from, to));
  const { answer, reason } = await firstAnswer(server, points, async (graphFolder) => {
    const key = `${graphFolder} ${mode} ${points.map(pointText)}`;
    let cached = routeCache(server).get(key);
    if (!cached) {
      cached = { route: await routerOf(server).ask({ action: 'route', graphFolder, points, mode }, { isSignedIn }) };
      routeCache(server).set(key, cached);
    }
    const { route } = cached;
    return route && route.distanceM + WALKABLE_M >= straightLineM * MIN_SHARE_OF_GAP ? route : null;
  });
  return answer ? { available: true, straightLineM, ...answer } : { available: false, straightLineM, reason };
}

/** One after another, so that other callers' legs get their turn in between. */
export async function routeEach(server, pairs, options) {
  const routes = [];
  for (const { from, to } of pairs) routes.push(await routeBetween(server, from, to, options));
  return routes;
}

async function travelTimeS(server, points, mode) {
  const legs = await routeEach(
    server,
    points.slice(1).map((to, i) => ({ from: points[i], to })),
    { mode },
  );
  return legs.reduce((sum, leg) => sum + (leg.available ? leg.durationS : Infinity), 0);
}

/** A quicker order for points, of which the `fixed` ones stay put. Both times are those that the itinerary would show. */
export async function proposeOrder(server, points, mode = 'drive') {
  const { answer: durations, reason } = await firstAnswer(server, points, (graphFolder) =>
    routerOf(server).ask({ action: 'durations', graphFolder, points, mode }, { isSignedIn: true }),
  );
  const beforeS = durations ? await travelTimeS(server, points, mode) : Infinity;
  if (beforeS === Infinity) return { available: false, reason: reason ?? 'no_road' };

  const isFixed = points.map(({ fixed }) => fixed);
  const order = shorterOrder(durations, isFixed);
  const afterS = await travelTimeS(
    server,
    order.map((i) => points[i]),
    mode,
  );
  return afterS < beforeS
    ? { available: true, order, beforeS, afterS }
    : { available: true, order: [...points.keys()], beforeS, afterS: beforeS };
}
