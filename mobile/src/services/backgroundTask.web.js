// A closed browser tab runs nothing, so its alerts wait until it is next open.
export const startBackgroundAlerts = async () => {};

export const stopBackgroundAlerts = async () => {};
