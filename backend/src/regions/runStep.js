import { fork } from 'node:child_process';
import { once } from 'node:events';
import { OperatorError } from '../http/errors.js';

const HEAP_MB = 3072;

/** Runs a step of stepProcess.js, and gives its result. `report(step, share)` follows its progress. */
export async function runStep(step, input, report) {
  report(step, 0);
  const child = fork(new URL('stepProcess.js', import.meta.url), [step, JSON.stringify(input)], {
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
  });
  let outcome = {};
  child.on('message', (message) => (message.share ? report(step, message.share) : (outcome = message)));
  const [, signal] = await once(child, 'close');
  if (outcome.problem) throw new OperatorError(outcome.problem);
  if (!outcome.done) {
    const cause = signal ? ' It may have run out of memory: cut the extract with --around or --box.' : '';
    throw new OperatorError(`The import stopped in its ${step} step.${cause}`);
  }
  report(step, 1);
  return outcome.result;
}
