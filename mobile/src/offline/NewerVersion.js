/** A phone's store updates the app. The web twin says when the browser has a newer build. */
export const NewerVersion = () => null;
