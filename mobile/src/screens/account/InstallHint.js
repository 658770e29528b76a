/** The phone app is installed already. The web twin tells a phone's browser how to install it. */
export const InstallHint = () => null;
