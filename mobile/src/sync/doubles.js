// Two members who are apart may add the same idea. The server keeps the first, so what the other phone did next to
// its own copy has to go to that one.

const REMOVALS = ['deleteStop', 'restoreStop'];

/**
 * What becomes of the waiting `ops`, given the id that stands for each idea that was not added. Those that are
 * `changed` now name it. Deleting one's own copy must not delete a companion's, so that is `moot`, and so are the
 * edits of a copy that ends up deleted.
 */
export function redirected(ops, sameAs) {
  const lastRemovalOf = (id) => ops.findLast((op) => op.targetId === id && REMOVALS.includes(op.kind));
  const isMoot = ({ kind, targetId }) =>
    Boolean(sameAs[targetId]) && (REMOVALS.includes(kind) || lastRemovalOf(targetId)?.kind === 'deleteStop');
  const changed = ops
    .filter((op) => !isMoot(op))
    .flatMap((op) => {
      if (sameAs[op.targetId]) return { ...op, targetId: sameAs[op.targetId] };
      // A swap names the stop that it replaces.
      return sameAs[op.stop?.id] ? { ...op, stop: { ...op.stop, id: sameAs[op.stop.id] } } : [];
    });
  return { changed, moot: ops.filter(isMoot) };
}
