export { shareLink } from './shareFile';
