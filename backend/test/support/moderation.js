export const report = (reporter, target, fields) =>
  reporter.post('/reports', { ...target, reason: 'wrong_info', ...fields });

/** Reports the target from `count` new accounts, all at once, and gives those accounts. */
export async function reportByStrangers(api, target, count, fields) {
  const reporters = await Promise.all(Array.from({ length: count }, () => api.user('Reporter')));
  await Promise.all(reporters.map((reporter) => report(reporter, target, fields)));
  return reporters;
}

export const addModerator = (api) => api.user('Mod', { isModerator: true });

export async function decideFirstCase(moderator, action, note) {
  const [first] = (await moderator.get('/moderation/cases')).items;
  return moderator.post(`/moderation/cases/${first.id}/decisions`, { action, note });
}
