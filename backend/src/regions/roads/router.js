import { fork } from 'node:child_process';
import { perServer } from '../../runtime.js';

const ANSWER_WITHIN_MS = 15_000;
const IDLE_MS = 5 * 60_000;
// An engine that cannot start is not started again for every leg of a batch.
const REST_AFTER_CRASH_MS = 3000;

/**
 * `ask({ action, graphFolder, points })` gives routerProcess.js's answer, which is null when there is no road.
 * It rejects when the engine fails. The process starts on first use, and takes one question at a time.
 */
export const routerOf = perServer((server) => {
  let child;
  let waiting;
  let timer;
  let restsUntilMs = 0;
  let turn = Promise.resolve();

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

  return {
    ask(question) {
      const answer = turn.then(() => askNow(question));
      turn = Promise.allSettled([answer]);
      return answer;
    },
  };
});
