/** A place as anyone may see it. Who added it is never told. */
export const presentPlace = ({ band: _band, createdBy: _createdBy, ...place }) => place;

export const canSeePlace = (place, user) => Boolean(place) && (place.source !== 'user' || place.createdBy === user.id);
