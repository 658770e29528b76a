// A phone runs one copy of the app. The web twin is for a browser's several tabs, which share one storage.

export const tabLock = () => undefined;

export const watchOtherTabs = () => () => {};
