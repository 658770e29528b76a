export const linkToInstalledApp = (path) =>
  /Android|iPhone|iPad/.test(navigator.userAgent) ? `gftrips:/${path}` : null;
