const WORTH_SAVING_MS = 2000;

/** The server's time as far as this device knows it. The offset is kept, so it holds after a cold start with no signal. */
export async function openClock(accountStorage, deviceNow) {
  let saved = await accountStorage.loadClockOffset();
  let offsetMs = saved;
  return {
    now: () => deviceNow() + offsetMs,
    async learn(serverTime) {
      offsetMs = serverTime - deviceNow();
      if (Math.abs(offsetMs - saved) >= WORTH_SAVING_MS) await accountStorage.saveClockOffset((saved = offsetMs));
    },
  };
}
