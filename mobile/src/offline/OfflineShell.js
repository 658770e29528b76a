/** A phone has the app's files installed. The web twin keeps them in the browser. */
export const OfflineShell = () => null;
