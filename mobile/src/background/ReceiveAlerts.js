export const ReceiveAlerts = () => null;
