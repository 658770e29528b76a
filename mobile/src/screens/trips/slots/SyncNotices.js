export const SyncNotices = () => null;
