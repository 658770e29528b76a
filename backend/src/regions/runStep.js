import { fork } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { OperatorError } from '../http/errors.js';

// V8 collects lazily under a generous limit, so the limit follows the extract's size.
const HEAP_MB = { least: 1024, perExtractMb: 13, most: 3072 };

const heapMbFor = (file) =>
  Math.ceil(Math.min(HEAP_MB.most, Math.max(HEAP_MB.least, (statSync(file).size / 1e6) * HEAP_MB.perExtractMb)));

/** Runs a step of stepProcess.js, and gives its result. `report(step, share)` follows its progress. */
export async function runStep(step, input, report) {
  report(step, 0);
  const child = fork(new URL('stepProcess.js', import.meta.url), [step, JSON.stringify(input)], {
    execArgv: [`--max-old-space-size=${heapMbFor(input.pbfFile)}`],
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
