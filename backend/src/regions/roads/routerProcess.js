// Holds Valhalla apart from the server: its memory goes when this process ends, and its crash takes nothing with it.
import { Actor } from '@valhallajs/valhallajs';
import { LRUCache } from 'lru-cache';
import { engineConfig } from './engine.js';

// Too far, regions not connected, no road nearby, and no path between them.
const NO_ROUTE_CODES = [154, 170, 171, 442];

const actors = new LRUCache({ max: 4, memoMethod: (graphFolder) => new Actor(engineConfig(graphFolder)) });
const locationOf = ({ lat, lng }) => ({ lat, lon: lng });

const ACTIONS = {
  async route(actor, points) {
    const { trip } = await actor.route({ locations: points.map(locationOf), costing: 'auto', directions_type: 'none' });
    const { time, length } = trip.summary;
    return { durationS: Math.round(time), distanceM: Math.round(length * 1000), polyline: trip.legs[0].shape };
  },
  async durations(actor, points) {
    const locations = points.map(locationOf);
    const reply = await actor.matrix({ sources: locations, targets: locations, costing: 'auto', verbose: false });
    return reply.sources_to_targets.durations;
  },
};

process.on('disconnect', () => process.exit());
process.on('message', async ({ action, graphFolder, points }) => {
  try {
    process.send({ answer: await ACTIONS[action](actors.memo(graphFolder), points) });
  } catch (error) {
    process.send(NO_ROUTE_CODES.includes(error.code) ? { answer: null } : { problem: error.message });
  }
});
