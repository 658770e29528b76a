import { createWriter } from '../src/api/lostReplies';

const lost = () => Object.assign(new Error('lost'), { status: 0, code: undefined });

/** A server that keeps replies by key, behind a link that can lose requests, replies, or everything. */
function setUp() {
  const link = { losesRequests: false, losesReplies: false, settles: true };
  const saved = new Map();
  let keys = 0;
  const write = createWriter({
    async send({ data, headers }) {
      if (link.losesRequests) throw lost();
      saved.set(headers['Idempotency-Key'], data);
      if (link.losesReplies) throw lost();
      return data;
    },
    async settle(key) {
      if (!link.settles) throw lost();
      return { saved: saved.has(key), reply: saved.get(key) };
    },
    newKey: () => (keys += 1),
    isOffline: () => false,
    refusal: (code) => Object.assign(new Error(code), { code }),
  });
  const post = (data, options, userId = 'anna') => write({ method: 'post', url: '/invites', data, ...options }, userId);
  async function loseTrackOf(data) {
    Object.assign(link, { losesReplies: true, settles: false });
    await expect(post(data)).rejects.toMatchObject({ code: 'outcome_unknown' });
    Object.assign(link, { losesReplies: false, settles: true });
  }
  return { link, post, loseTrackOf, stored: () => [...saved.values()] };
}

const [EDITOR, VIEWER] = [{ role: 'editor' }, { role: 'viewer' }];

test('a lost reply is fetched, and a lost request is said to be unsaved', async () => {
  const { link, post, stored } = setUp();
  link.losesReplies = true;
  expect(await post(EDITOR)).toEqual(EDITOR);
  link.losesRequests = true;
  await expect(post(VIEWER)).rejects.toMatchObject({ code: 'not_saved' });
  expect(stored()).toEqual([EDITOR]);
});

test('the same input, sent again once the link is back, is saved once', async () => {
  const { post, loseTrackOf, stored } = setUp();
  await loseTrackOf(EDITOR);
  expect(await post(EDITOR)).toEqual(EDITOR);
  expect(stored()).toEqual([EDITOR]);
});

test('changed input is never answered with the earlier result', async () => {
  const { post, loseTrackOf, stored } = setUp();
  await loseTrackOf(EDITOR);
  await expect(post(VIEWER)).rejects.toMatchObject({ code: 'already_saved', earlier: EDITOR });
  expect(stored()).toEqual([EDITOR]);

  const onEarlier = jest.fn();
  await loseTrackOf(EDITOR);
  expect(await post(VIEWER, { onEarlier })).toEqual(VIEWER);
  expect(onEarlier).toHaveBeenCalledWith(EDITOR);
});

test('one account’s lost reply is nothing to the next account on the phone', async () => {
  const { post, loseTrackOf } = setUp();
  await loseTrackOf(EDITOR);
  expect(await post(VIEWER, {}, 'ben')).toEqual(VIEWER);
});
