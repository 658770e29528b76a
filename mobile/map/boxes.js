/** A rectangle of the page as `labelsWithRoom` takes it: around its middle. */
export const centredBox = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2, width, height });

/** The room that the page's elements of this kind take now. */
export const boxesOf = (selector) =>
  [...document.querySelectorAll(selector)].map((part) => centredBox(part.getBoundingClientRect()));
