export const FollowCityButton = () => null;
