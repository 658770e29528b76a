export const currentPosition = async () => null;
