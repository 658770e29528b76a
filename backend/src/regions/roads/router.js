import { fork } from 'node:child_process';
import { tooFast } from '../../http/errors.js';
import { perServer } from '../../runtime.js';

const ANSWER_WITHIN_MS = 15_000;
const IDLE_MS = 5 * 60_000;
// An engine that cannot start is not started again for every leg of a batch.
const REST_AFTER_CRASH_MS = 3000;
// A request has one question waiting at a time, so these count requests. A question takes about 10 ms.
const MOST_WAITING = { member: 300, visitor: 20 };
const BUSY_FOR_MS = 2000;

/**
 * `ask({ action, graphFolder, points, mode }, { isSignedIn })` gives routerProcess.js's answer, which is null when there is no road.
 * It rejects when the engine fails. The process starts on first use, and takes one question at a time.
 * Signed-in users' questions go first. When too many are waiting, `ask` refuses at once with a 429.
 */
export const routerOf = perServer((server) => {
  let child;
  let waiting;
  let timer;
  let restsUntilMs = 0;
  const queues = { member: [], visitor: [] };
  let isServing = false;

  function stop() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
    if (!waiting) return;
    restsUntilMs = Date.now() + REST_AFTER_CRASH_MS;
    waiting.reject(new Error('The routing engine stopped.'));
    waiting = undefined;
  }

  function stopAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms).unref();
  }

  function start() {
    // Valhalla loads the graph anew for each thread that it runs on.
    const env = { ...process.env, UV_THREADPOOL_SIZE: '1' };
    const started = fork(new URL('routerProcess.js', import.meta.url), { execArgv: [], env });
    const onGone = () => child === started && stop();
    return started
      .on('error', onGone)
      .on('exit', onGone)
      .on('message', ({ answer, problem }) => {
        if (child !== started) return;
        if (problem) waiting.reject(new Error(problem));
        else waiting.resolve(answer);
        waiting = undefined;
        stopAfter(IDLE_MS);
      });
  }

  const askNow = (question) =>
    new Promise((resolve, reject) => {
      if (Date.now() < restsUntilMs) throw new Error('The routing engine is resting after a failure.');
      waiting = { resolve, reject };
      (child ??= start()).send(question);
      stopAfter(ANSWER_WITHIN_MS);
    });

  server.onClose(() => {
    stop();
    restsUntilMs = Infinity;
  });

  // A question stays in its queue until it is answered, so that a batch keeps its place for its next one.
  async function serve() {
    isServing = true;
    for (let queue; (queue = [queues.member, queues.visitor].find(({ length }) => length > 0));) {
      const { question, resolve } = queue[0];
      const answer = askNow(question);
      await Promise.allSettled([answer]);
      queue.shift();
      resolve(answer);
    }
    isServing = false;
  }

  return {
    ask: (question, { isSignedIn }) =>
      new Promise((resolve) => {
        const caller = isSignedIn ? 'member' : 'visitor';
        if (queues[caller].length >= MOST_WAITING[caller]) throw tooFast(BUSY_FOR_MS);
        queues[caller].push({ question, resolve });
        if (!isServing) serve();
      }),
  };
});
