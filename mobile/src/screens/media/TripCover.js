export const TripCover = () => null;
