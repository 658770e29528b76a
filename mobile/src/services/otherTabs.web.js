const SETTLE_MS = 50;

/** `(work) => result`, run by one tab at a time. Plain HTTP has no locks; there, two tabs may send an edit twice, which is harmless. */
export const tabLock = (name) => (work) => (navigator.locks ? navigator.locks.request(name, work) : work());

/** Calls `onChange` after another tab has written keys that start with `prefix`. Gives a function that stops it. */
export function watchOtherTabs(prefix, onChange) {
  let timer;
  function onStorage({ key }) {
    if (!key?.startsWith(prefix)) return;
    clearTimeout(timer);
    timer = setTimeout(onChange, SETTLE_MS);
  }
  window.addEventListener('storage', onStorage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', onStorage);
  };
}
