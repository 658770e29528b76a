// The page's only link to the outside: JSON messages to and from the app, in a WebView or an iframe.
const waiting = new Map();
let lastRequestId = 0;

export function tell(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** Gives the app's answer, which is null when it has none. */
export const ask = (message) =>
  new Promise((resolve) => {
    waiting.set(++lastRequestId, resolve);
    tell({ ...message, requestId: lastRequestId });
  });

/** `handlers` are found by a message's type. */
export function listen(handlers) {
  function receive({ data, source }) {
    if (!window.ReactNativeWebView && source !== window.parent) return;
    const message = JSON.parse(data);
    if (message.type !== 'answer') return handlers[message.type](message);
    waiting.get(message.requestId)?.(message.answer);
    waiting.delete(message.requestId);
  }
  // Android's WebView sends messages to the document, and everything else to the window.
  document.addEventListener('message', receive);
  window.addEventListener('message', (event) => event.target === window && receive(event));
  tell({ type: 'ready' });
}

export const bytesOf = (base64) => Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)).buffer;
