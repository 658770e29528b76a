export { deviceTiles } from './tileCache';
