import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { userWaitsFor } from '../api/linkTurns';
import { loadMapPage } from '../services/worldMap.web';

const RETRY_MS = 5_000;
const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'normal' };

export function MapFrame({ ref, title, onMessage, onUnavailable }) {
  const frame = useRef(null);
  const [page, setPage] = useState();
  const [tries, setTries] = useState(0);
  useImperativeHandle(ref, () => ({ send: (text) => frame.current?.contentWindow?.postMessage(text, '*') }), []);

  const receive = useEffectEvent(
    ({ source, data }) => source && source === frame.current?.contentWindow && onMessage(data),
  );
  useEffect(() => {
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, []);

  const reportFailure = useEffectEvent(onUnavailable);
  useEffect(() => {
    let timer;
    userWaitsFor(loadMapPage()).then(setPage, () => {
      reportFailure();
      timer = setTimeout(() => setTries(tries + 1), RETRY_MS);
    });
    return () => clearTimeout(timer);
  }, [tries]);

  // The sandbox gives the page an origin of its own, away from the app's storage and sign-in.
  return page ? <iframe ref={frame} title={title} srcDoc={page} sandbox="allow-scripts" style={FILL} /> : null;
}
