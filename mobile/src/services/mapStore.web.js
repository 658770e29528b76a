import { browserDatabase } from './browserDatabase.web';

export const mapStore = browserDatabase('map', 'pieces');
