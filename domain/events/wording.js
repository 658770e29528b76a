// What the app's screens and the server's previews and calendars both say of an event. `t` is i18next's.

export const eventSourceText = ({ source, sourceName }, t) =>
  source === 'community'
    ? t('common.gluten.source.community')
    : t('events.imported', { name: sourceName || t('events.anAssociation') });

export function repeatsText({ repeats }, t) {
  if (!repeats) return null;
  return t(`events.repeats.${repeats === 'monthly_weekday' ? 'monthly' : repeats}`);
}
