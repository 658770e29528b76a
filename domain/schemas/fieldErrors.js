/** The first message for each field, keyed by its path. */
export function fieldErrors(error) {
  const fields = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
