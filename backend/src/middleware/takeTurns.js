/**
 * Lets signed-out requests in one at each turn of the event loop. Node otherwise works through a whole burst in one
 * turn, and even refusing 600 requests takes long enough to hold up everyone else's.
 */
export function signedOutTakeTurns() {
  const waiting = [];
  function admitNext() {
    const next = waiting.shift();
    if (waiting.length > 0) setImmediate(admitNext);
    next();
  }
  return (req, _res, next) => {
    if (req.headers.authorization) next();
    else if (waiting.push(next) === 1) setImmediate(admitNext);
  };
}
