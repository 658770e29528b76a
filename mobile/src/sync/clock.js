/** The server's time as far as this device knows it, whatever the device's own clock says. */
export function createClock(deviceNow) {
  let offsetMs;
  return {
    now: () => deviceNow() + (offsetMs ?? 0),
    offsetMs: () => offsetMs ?? 0,
    learn(serverTime) {
      if (serverTime) offsetMs = serverTime - deviceNow();
    },
    /** Takes the offset that was saved last time, which serves after a start with no signal. */
    restore(savedMs) {
      offsetMs ??= savedMs;
    },
  };
}
