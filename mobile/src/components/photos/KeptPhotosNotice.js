export { KeptPhotosNotice } from './phoneOnlyPhotos';
