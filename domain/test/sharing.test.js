import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toInstant } from '../dates.js';
import { CODE_ALPHABET, CODE_LENGTH, formatInviteCode, invitePath, readInviteCode } from '../trips/members.js';
import { nextVersion } from '../trips/merging.js';
import { countSeats, seatProblem } from '../accounts/plans.js';

const SEEDED = { seed: 4, numRuns: 300 };
const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: CODE_LENGTH, maxLength: CODE_LENGTH });
const moments = fc.integer({ min: 1_900_000_000_000, max: 1_900_000_000_040 });

test('a code is found however it is typed or pasted', () => {
  fc.assert(
    fc.property(codes, (code) => {
      for (const text of [
        ` ${code.toLowerCase()}\n`,
        formatInviteCode(code),
        formatInviteCode(code).replace('-', ' – '),
        `gftrips:/${invitePath(code)}`,
        `“${code}”.`,
        `The code is ${formatInviteCode(code)}, see you Saturday`,
        `Join my trip: https://trips.example.org${invitePath(code)}?from=chat. See you!`,
      ])
        assert.equal(readInviteCode(text), code);
    }),
    SEEDED,
  );
});

test('text that is not a code gives none', () => {
  for (const text of ['', 'ABCD', 'ABCDEFGHJ', 'ABCD-EFG0', 'https://example.org/join/'])
    assert.equal(readInviteCode(text), null);
});

test('removed members and expired invites hold no seat', () => {
  const members = [
    { state: 'active', inviteExpiresAt: toInstant(0) },
    { state: 'removed' },
    { state: 'pending', inviteExpiresAt: toInstant(1000) },
    { state: 'pending', inviteExpiresAt: toInstant(1001) },
  ];
  assert.deepEqual(countSeats(members, 'free', 1000), { used: 2, limit: 4 });
});

test('an upgrade is offered only when it would make room', () => {
  assert.equal(seatProblem({ used: 3, limit: 4 }), null);
  assert.equal(seatProblem({ used: 4, limit: 4 }), 'upgrade');
  assert.equal(seatProblem({ used: 20, limit: 4 }), 'full');
  assert.equal(seatProblem({ used: 20, limit: 20 }), 'full');
});

test('a version only rises, an edit of the current version always lands, and a fast clock gains nothing', () => {
  fc.assert(
    fc.property(moments, moments, moments, fc.boolean(), (stored, madeAt, now, sawCurrent) => {
      const stamp = { updatedAt: toInstant(madeAt), baseUpdatedAt: toInstant(sawCurrent ? stored : stored - 1) };
      const version = nextVersion(toInstant(stored), stamp, now);
      if (version === null) return !sawCurrent && madeAt <= stored;
      return Date.parse(version) > stored && Date.parse(version) <= Math.max(now, stored + 1);
    }),
    SEEDED,
  );
});
