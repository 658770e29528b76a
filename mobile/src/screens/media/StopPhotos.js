export const StopPhotos = () => null;
