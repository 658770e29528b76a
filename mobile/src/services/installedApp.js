/** A link that hands `path` over to the installed app, or null. Only a phone's browser needs one. */
export const linkToInstalledApp = () => null;
