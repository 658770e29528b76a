/** With no reply, or a proxy's in place of the server's, the write may or may not have been saved. */
export const isReplyLost = (error) => error.status === 0 || (error.status >= 500 && !error.code);

const unlessOutOfReach = (error) => ([403, 404].includes(error.status) ? null : Promise.reject(error));

/**
 * Gives `write(request, userId)`, which sends a write with a new Idempotency-Key. When the reply is lost it asks the
 * server what became of that key. If it cannot ask, it asks before the next write to the same address.
 *
 * An earlier POST that proves to be saved with other input is an `already_saved` error that carries its reply as
 * `earlier`, unless the request has `onEarlier(reply)`, which is told instead. A `repeatable` POST, such as following
 * a city or publishing, makes nothing twice, and like the other methods is just sent again. An earlier try can be days
 * old, so it is ignored if what it made is out of reach by now, or if the request's `isSpent(reply)` says so.
 */
export function createWriter({ send, settle, newKey, isOffline, refusal }) {
  const unsettled = new Map();

  async function outcomeOf(address, lostError) {
    const { key, startedOffline } = unsettled.get(address);
    try {
      const outcome = await settle(key);
      unsettled.delete(address);
      return outcome;
    } catch (error) {
      if (isReplyLost(error) || error.status === 429 || error.status >= 500)
        throw startedOffline ? (lostError ?? error) : refusal('outcome_unknown', error.status);
      unsettled.delete(address);
      throw error;
    }
  }

  return async function write({ onEarlier, repeatable, isSpent, ...request }, userId) {
    const { method } = request;
    const address = `${userId} ${request.url}`;
    const input = JSON.stringify(request.data);

    const earlier = unsettled.get(address);
    const outcome = earlier && (await outcomeOf(address).catch(unlessOutOfReach));
    const wasSaved = outcome?.saved && earlier.method === method;
    if (wasSaved && method === 'post' && !repeatable && !(await isSpent?.(outcome.reply))) {
      if (earlier.input === input) return outcome.reply;
      if (!onEarlier) throw Object.assign(refusal('already_saved', 409), { earlier: outcome.reply });
      onEarlier(outcome.reply);
    }

    const attempt = { key: newKey(), method, input, startedOffline: isOffline() };
    try {
      return await send({ ...request, headers: { 'Idempotency-Key': attempt.key } });
    } catch (error) {
      if (wasSaved && method === 'delete' && error.status === 404) return outcome.reply;
      if (!isReplyLost(error)) throw error;
      unsettled.set(address, attempt);
      const { saved, reply } = await outcomeOf(address, error);
      if (!saved) throw refusal('not_saved', error.status);
      return reply;
    }
  };
}
