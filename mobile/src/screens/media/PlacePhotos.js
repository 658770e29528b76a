export const PlacePhotos = () => null;
