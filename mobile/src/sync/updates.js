/** Each record that differs between two copies of a trip, with who changed it. */
function changesBetween(before, after) {
  const { lastChange } = after;
  const versions = new Map(
    [...before.stops, ...before.ideas, ...before.days].map((record) => [record.id, record.updatedAt]),
  );
  const known = new Set(before.days.map((day) => day.id));
  const changes = [...after.stops, ...after.ideas, ...after.days.filter((day) => known.has(day.id))]
    .filter((record) => versions.get(record.id) !== record.updatedAt)
    .map((record) => ({ id: record.id, userId: record.updatedBy }));
  if (before.noteUpdatedAt !== after.noteUpdatedAt) changes.push({ id: after.id, userId: after.noteUpdatedBy });

  // Removing or restoring a stop, and changing the title or dates, leave their author only in the history.
  const isNew =
    lastChange?.revision > before.revision && /^(stop_removed|stop_restored|trip_changed)$/.test(lastChange.kind);
  if (!isNew) return changes;
  return [
    ...changes.filter(({ id }) => id !== lastChange.targetId),
    { id: lastChange.targetId, userId: lastChange.userId },
  ];
}

/** Adds what other members changed to the `{ userIds, ids }` that the user has not seen yet. */
export function withOthersChanges(unseen, before, after, ownId) {
  const changes = changesBetween(before, after).filter(({ userId }) => userId && userId !== ownId);
  if (changes.length === 0) return unseen;
  return {
    userIds: [...new Set([...(unseen?.userIds ?? []), ...changes.map(({ userId }) => userId)])],
    ids: [...new Set([...(unseen?.ids ?? []), ...changes.map(({ id }) => id)])],
  };
}
