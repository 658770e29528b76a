export const usePhoneOnlyPhotoCount = () => 0;
