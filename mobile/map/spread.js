/** Pins are kept this many pixels apart, so that each has a thumb's room. */
export const PIN_ROOM = 44;

/** Offsets on a square grid, ring by ring, the nearest and highest first. */
function* offsets() {
  for (let ring = 0; ; ring++) {
    const cells = [];
    for (let x = -ring; x <= ring; x++)
      for (let y = -ring; y <= ring; y++) if (Math.max(Math.abs(x), Math.abs(y)) === ring) cells.push({ x, y });
    cells.sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y) || a.y - b.y);
    for (const { x, y } of cells) yield { x: (x * PIN_ROOM) / 2, y: (y * PIN_ROOM) / 2 };
  }
}

/** For each point, the smallest shift that keeps it clear of those before it. */
export function spread(points) {
  const taken = [];
  const isFree = (x, y) =>
    taken.every((other) => Math.abs(other.x - x) >= PIN_ROOM || Math.abs(other.y - y) >= PIN_ROOM);
  return points.map(({ x, y }) => {
    for (const offset of offsets()) {
      if (!isFree(x + offset.x, y + offset.y)) continue;
      taken.push({ x: x + offset.x, y: y + offset.y });
      return offset;
    }
  });
}

const CAPTION = { width: 128, top: 28, bottom: 48 };

/** Whether a title on this `side` of a pin, -1 for above and 1 for below, would lie over the other pin. */
function titleCovers(pin, side, other) {
  const apart = side * (other.y - pin.y);
  const isInLine = Math.abs(other.x - pin.x) < (CAPTION.width + PIN_ROOM) / 2;
  return isInLine && apart > CAPTION.top - PIN_ROOM / 2 && apart < CAPTION.bottom + PIN_ROOM / 2;
}

/** The selected pin's title stands above it, unless it would cover fewer pins below. */
export function isTitleBetterBelow(pin, pins) {
  const covered = (side) => pins.filter((other) => titleCovers(pin, side, other)).length;
  return covered(1) < covered(-1);
}

/** Whether each pin has room for a caption under it, clear of other pins and of the captions before it. */
export function roomForCaptions(pins) {
  const captioned = [];
  const coversCaption = (pin, other) =>
    Math.abs(other.x - pin.x) < CAPTION.width && Math.abs(other.y - pin.y) < CAPTION.bottom - CAPTION.top;
  return pins.map((pin) => {
    const hasRoom =
      !pins.some((other) => titleCovers(pin, 1, other)) && !captioned.some((other) => coversCaption(pin, other));
    if (hasRoom) captioned.push(pin);
    return hasRoom;
  });
}
