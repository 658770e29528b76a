export const CommunityStrip = () => null;
