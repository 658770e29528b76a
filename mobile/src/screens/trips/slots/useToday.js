export const useToday = () => null;
