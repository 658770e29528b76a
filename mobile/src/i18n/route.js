import { i18n } from './index';

const MOST_NAMES = 4;

/** "Rome → Florence → Venice". A long route keeps its ends, and counts the cities between. */
export function routeText(names) {
  const between = i18n.t('cities.more', { count: names.length - 2 });
  return (names.length > MOST_NAMES ? [names[0], between, names.at(-1)] : names).join(' → ');
}
