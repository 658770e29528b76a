import { foldText } from '../text.js';

/** Many branches have no `brand`, and are known only by sharing a name. */
const chainOf = ({ brand, name }) => foldText(brand ?? name) || name;

/** Keeps the first branch of each chain, so that one chain cannot fill a list. `options` are `{ place }`, best first. */
export function oncePerChain(options) {
  const seen = new Set();
  return options.filter(({ place }) => !seen.has(chainOf(place)) && seen.add(chainOf(place)));
}
