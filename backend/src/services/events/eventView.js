import { eventStatus } from '../../../../domain/events.js';

/** An event as a user sees it. Who posted it is told only to them, as `mine`. */
export const presentEvent = (event, { user, now }) => {
  const { band: _band, createdBy, importKey: _importKey, ...fields } = event;
  return { ...fields, status: eventStatus(event, now), mine: createdBy === user.id };
};
