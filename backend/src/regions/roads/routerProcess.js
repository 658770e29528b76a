// Holds Valhalla apart from the server: its memory goes when this process ends, and its crash takes nothing with it.
import { Actor } from '@valhallajs/valhallajs';
import { LRUCache } from 'lru-cache';
import { engineConfig } from './engine.js';

// Too far, regions not connected, no road nearby, and no path between them.
const NO_ROUTE_CODES = [154, 170, 171, 442];

// The nearest road may be a one-way street that only leaves the extract. Then any road within a short walk will do.
const SHORT_WALK = { radius: 200, minimum_reachability: 100 };
const NO_PATH = 442;

const COSTINGS = { drive: 'auto', walk: 'pedestrian' };

const actors = new LRUCache({ max: 4, memoMethod: (graphFolder) => new Actor(engineConfig(graphFolder)) });
const locationsOf = (points, snapping) => points.map(({ lat, lng }) => ({ lat, lon: lng, ...snapping }));

const ACTIONS = {
  async route(actor, points, costing) {
    const ask = (snapping) =>
      actor.route({ locations: locationsOf(points, snapping), costing, directions_type: 'none' });
    const { trip } = await ask().catch((error) => (error.code === NO_PATH ? ask(SHORT_WALK) : Promise.reject(error)));
    const { time, length } = trip.summary;
    return { durationS: Math.round(time), distanceM: Math.round(length * 1000), polyline: trip.legs[0].shape };
  },
  async durations(actor, points, costing) {
    async function ask(snapping) {
      const locations = locationsOf(points, snapping);
      const reply = await actor.matrix({ sources: locations, targets: locations, costing, verbose: false });
      return reply.sources_to_targets.durations;
    }
    const nearest = await ask();
    if (!nearest.flat().includes(null)) return nearest;
    const looser = await ask(SHORT_WALK);
    return nearest.map((row, from) => row.map((seconds, to) => seconds ?? looser[from][to]));
  },
};

process.on('disconnect', () => process.exit());
process.on('message', async ({ action, graphFolder, points, mode }) => {
  try {
    process.send({ answer: await ACTIONS[action](actors.memo(graphFolder), points, COSTINGS[mode]) });
  } catch (error) {
    process.send(NO_ROUTE_CODES.includes(error.code) ? { answer: null } : { problem: error.message });
  }
});
