/** Rows made by an object literal are several times quicker to build, copy and serialise than ones filled in a loop. */
function rowMaker(columns) {
  const valueAt = (i, type) =>
    type === 'boolean' ? `values[${i}] === null ? null : values[${i}] === 1` : `values[${i}]`;
  const fields = columns.map(({ name, type }, i) => `${JSON.stringify(name)}: ${valueAt(i, type)}`);
  return new Function('values', `return { ${fields.join()} };`);
}

/** `statement.all`, with booleans as PostgreSQL gives them. */
export function rowReader(statement) {
  const toRow = rowMaker(statement.raw().columns());
  return (values) => statement.all(values).map(toRow);
}
