export const useUnreadAlertCount = () => 0;
