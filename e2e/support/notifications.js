/** A headless browser has no notification tray, so this init script stands in for it and keeps what it is given. */
export function keepNotifications() {
  globalThis.notified = [];
  globalThis.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      globalThis.notified.push({ title, body });
    }
  };
}
