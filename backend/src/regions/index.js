// What the rest of the server uses of the geography engine. Only the commands that import data reach further in.
export { distanceToBoxM, overlapOf } from './boxes.js';
export { currentRegions, damagedRegions, listVersions, regionsFolder, WORLD_FILE } from './catalog.js';
export { areaAround, boxOfArea, isOld, regionHolds, roughly } from './import/onDemand/areas.js';
export { joinedGraphs } from './roads/joinedGraphs.js';
export { proposeOrder, routeBetween, routeEach } from './roads/routing.js';
export { indexesNear, presentEntry } from './search/regionEntries.js';
export { folderBytes, removeRegion } from './storage.js';

// These need large libraries, so they are loaded on first use and the server starts without them.
export const addRegion = async (...args) => (await import('./import/addRegion.js')).addRegion(...args);
export const importArea = async (...args) => (await import('./import/onDemand/importArea.js')).importArea(...args);
export const packedTile = async (...args) => (await import('./tiles/serveTiles.js')).packedTile(...args);
export const tileCoverage = async (...args) => (await import('./tiles/serveTiles.js')).tileCoverage(...args);
