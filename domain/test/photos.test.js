import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backupObstacle, reelStoryboard, retryDelayMs } from '../media/photos.js';
import { wordingFor } from '../../backend/src/services/wording.js';

test('photos are backed up only for a Plus user who can edit a trip with a second active member', () => {
  const members = (...states) => states.map((state) => ({ state }));
  const allowed = { plan: 'plus', role: 'editor', members: members('active', 'active') };
  assert.equal(backupObstacle(allowed), null);
  assert.equal(backupObstacle({ ...allowed, plan: 'free' }), 'plan');
  assert.equal(backupObstacle({ ...allowed, role: 'viewer' }), 'role');
  assert.equal(backupObstacle({ ...allowed, members: members('active', 'pending') }), 'not_shared');
});

test('an upload gets 3 retries, each after a longer wait', () => {
  assert.deepEqual([1, 2, 3, 4].map(retryDelayMs), [2000, 6000, 18_000, null]);
});

test('a reel’s storyboard holds titles, day numbers and dates, and no notes', async () => {
  const days = [{ id: 'a' }, { id: 'b' }];
  const trip = { title: 'New Year', destinationCity: 'Oslo', startDate: '2030-12-31', endDate: '2031-01-01', days };
  assert.deepEqual(
    reelStoryboard(trip, [{ id: 'p', stop: { dayId: 'b', title: 'Café', note: 'door code' } }], await wordingFor()),
    {
      opening: { kicker: 'Oslo', title: 'New Year', footer: '31 Dec 2030 – 1 Jan 2031' },
      slides: [{ photoId: 'p', kicker: 'Day 2', title: 'Café' }],
    },
  );
});
