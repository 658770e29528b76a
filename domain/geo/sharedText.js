const MOST_CHARACTERS = 2000;
const isLink = (line) => /^[a-z]+:\S+$/i.test(line);

/**
 * What another app shared, as one line for a search field. Apps put the link in any of the three parts, and often
 * repeat the title in the text.
 */
export function sharedText({ title, text, url }) {
  const lines = [title, text, url].flatMap((part) => String(part ?? '').split('\n')).map((line) => line.trim());
  const unique = [...new Set(lines)].filter(Boolean);
  const kept = unique.filter(
    (line) => !unique.some((other) => other !== line && other.includes(line) && !isLink(other)),
  );
  const [words, links] = [kept.filter((line) => !isLink(line)), kept.filter(isLink)];
  return [words.join(', ').slice(0, MOST_CHARACTERS), ...links].join(' ').trim();
}
