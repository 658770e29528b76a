/** A number from 0 to 1 that is always the same for a name and a variant, so that "another draft" can be repeated. */
export function luckOf(name, variant) {
  let hash = 2166136261;
  for (const character of `${variant} ${name} ${variant}`) hash = Math.imul(hash ^ character.codePointAt(0), 16777619);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}
