export const BackUpPhotos = () => null;
