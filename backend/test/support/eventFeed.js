import { hash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

/** An .ics file. Each event is a list of its lines. */
export const calendarOf = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'X-WR-CALNAME:Sample association',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');

/** An association's calendar on loopback. While `fault(res)` is set, it answers instead. `statuses` lists the other replies. */
export async function startFeed(...events) {
  let text = calendarOf(...events);
  const feed = {
    statuses: [],
    fault: null,
    publish(...newEvents) {
      text = calendarOf(...newEvents);
    },
    close: () => host.close().closeAllConnections(),
  };
  const host = http.createServer((req, res) => {
    if (feed.fault) return feed.fault(res);
    const ETag = `"${hash('md5', text)}"`;
    const status = req.headers['if-none-match'] === ETag ? 304 : 200;
    feed.statuses.push(status);
    return res.writeHead(status, { ETag }).end(text);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(feed, { url: `http://127.0.0.1:${host.address().port}/secret-path.ics` });
}
