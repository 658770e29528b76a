import { eventStatus } from '../../../../domain/events.js';
import { authorFor } from '../authorship.js';

export const presentEvent = (event, { user, now }) => {
  const { band: _band, importKey: _importKey, ...fields } = event;
  const createdBy = authorFor(user, event);
  return { ...fields, createdBy, mine: createdBy !== null, status: eventStatus(event, now) };
};
