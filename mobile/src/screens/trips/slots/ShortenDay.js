export const ShortenDay = () => null;
