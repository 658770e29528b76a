const MOST_KEPT = 2000;

/** Keeps a function's texts by its arguments. Rows ask for the same few again on every edit, and formatting is slow. */
export function remembered(format) {
  const texts = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (texts.size >= MOST_KEPT) texts.clear();
    if (!texts.has(key)) texts.set(key, format(...args));
    return texts.get(key);
  };
}
