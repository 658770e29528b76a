export { reelStoryboard } from './photos.js';
