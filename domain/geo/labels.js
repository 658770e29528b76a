const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/**
 * The labels that fit inside a frame, clear of what is `taken` and of each other. Earlier ones win.
 * Each is a box of `width` and `height` around its `x` and `y`.
 */
export function labelsWithRoom(labels, taken, { width, height }) {
  const placed = [];
  for (const label of labels) {
    const isInside =
      Math.min(label.x, width - label.x) >= label.width / 2 && Math.min(label.y, height - label.y) >= label.height / 2;
    if (isInside && ![...taken, ...placed].some((other) => overlap(label, other))) placed.push(label);
  }
  return placed;
}
