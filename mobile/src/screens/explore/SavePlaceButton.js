export const SavePlaceButton = () => null;
