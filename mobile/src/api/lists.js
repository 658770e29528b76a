import { api } from './client';

const READ_MS = 120_000;

/** The rows of `{ text }` or of a `{ file }` from `pickFile`, each matched near the trip. */
export async function readList(tripId, { text, file }) {
  const send = (body, headers) => api.send('post', `/trips/${tripId}/ideas/read`, body, { timeout: READ_MS, headers });
  if (!file) return (await send({ text })).items;
  const form = new FormData();
  form.append('file', file.formPart);
  return (await send(form, { 'Content-Type': 'multipart/form-data' })).items;
}
