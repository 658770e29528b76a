/** The local `PushChannel`: a fake token, and alerts that a test fires itself. */
export function createLocalPushChannel() {
  const handlers = { receive: new Set(), open: new Set() };
  const listen = (kind) => (handler) => {
    handlers[kind].add(handler);
    return () => handlers[kind].delete(handler);
  };
  const fire = (kind) => (alert) => handlers[kind].forEach((handler) => handler(alert));
  return {
    register: async () => 'local-push-token',
    drain: async () => {},
    onReceive: listen('receive'),
    onOpen: listen('open'),
    fireReceive: fire('receive'),
    fireOpen: fire('open'),
  };
}
