// Sizes in points, which both the maps and the layout need.
const PAPERS = { a4: [595.28, 841.89], letter: [612, 792] };
const MARGIN = 46;

export function pageSizes({ paper, largeType }) {
  const [width, height] = PAPERS[paper];
  const column = Math.floor(width - 2 * MARGIN);
  return {
    paper: [width, height],
    margin: MARGIN,
    column,
    bottom: height - MARGIN - 14,
    typeScale: largeType ? 1.5 : 1,
    dayMap: { width: 256, height: 164 },
    routeMap: { width: column, height: 230 },
  };
}
