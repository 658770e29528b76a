/** Where people reach this server, for links. Without PUBLIC_URL it is the address that this request came to. */
export const publicOrigin = ({ server: { settings }, req }) =>
  settings.publicUrl ?? (req ? `${req.protocol}://${req.host}` : `http://localhost:${settings.port}`);
