import assert from 'node:assert/strict';

export const sendList = (caller, trip, name, content) =>
  caller.raw.post(`/trips/${trip.id}/ideas/read`).attach('file', Buffer.from(content), name);

export async function readFileRows(caller, trip, name, content) {
  const { body } = await sendList(caller, trip, name, content);
  assert.ok(body.success, body.message);
  return body.data.items;
}

export const readTextRows = async (caller, trip, text) =>
  (await caller.post(`/trips/${trip.id}/ideas/read`, { text })).items;
