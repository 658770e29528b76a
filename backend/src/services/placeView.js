/** A place as anyone may see it. Who added it is never told. */
export const presentPlace = ({ band: _band, createdBy: _createdBy, ...place }) => place;
