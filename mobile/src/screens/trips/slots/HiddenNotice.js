export const HiddenNotice = () => null;
