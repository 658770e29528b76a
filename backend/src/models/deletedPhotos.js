export { listDeletedPhotoIds, wasPhotoDeleted, rememberDeletedPhoto } from './photos.js';
