import { fork } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { OperatorError } from '../http/errors.js';

// V8 collects lazily under a generous limit, so the limit follows the extract's size.
const HEAP_MB = { least: 1024, perExtractMb: 13, most: 3072 };
// With room for a whole tile's objects, they die before V8 has to copy them.
const ROOMY_YOUNG_HEAP = ['--max-semi-space-size=96'];

const heapMbFor = (file) =>
  Math.ceil(Math.min(HEAP_MB.most, Math.max(HEAP_MB.least, (statSync(file).size / 1e6) * HEAP_MB.perExtractMb)));

/** Runs a step of stepProcess.js, and gives its result. `report(step, share)` follows its progress. */
export async function runStep(step, input, report, signal) {
  report(step, 0);
  const child = fork(new URL('stepProcess.js', import.meta.url), [step, JSON.stringify(input)], {
    execArgv: [`--max-old-space-size=${heapMbFor(input.pbfFile)}`, ...(step === 'tiles' ? ROOMY_YOUNG_HEAP : [])],
  });
  signal?.addEventListener('abort', () => child.connected && child.send('stop', () => {}));
  let outcome = {};
  child.on('message', (message) => (message.share ? report(step, message.share) : (outcome = message)));
  const [, endedBy] = await once(child, 'close');
  if (outcome.problem) throw new OperatorError(outcome.problem);
  if (!outcome.done) {
    const cause = endedBy ? ' It may have run out of memory: cut the extract with --around or --box.' : '';
    throw new OperatorError(`The import stopped in its ${step} step.${cause}`);
  }
  report(step, 1);
  return outcome.result;
}
