import { fetchCoverage, fetchTile } from '../api/tiles';
import { mapStore } from '../services/mapStore';
import { createTileCache } from './tileCache';

export const deviceTiles = createTileCache({ store: mapStore, fetchCoverage, fetchTile });
