import { hasLocation } from '../../../../../domain/geo/points.js';
import { rankIdeas } from '../../../../../domain/trips/ideas.js';
import { i18n } from '../../../i18n';

/** Ideas as a map's hollow `choices`. Where they crowd, hearted ones keep their room. The map fits them only if asked. */
export const ideaPins = (ideas, { areFitted = false } = {}) =>
  rankIdeas(ideas.filter(hasLocation)).map(({ id, lat, lng, type, title }) => ({
    ...{ id, lat, lng, type, title },
    label: i18n.t('ideas.pin', { title }),
    hollow: true,
    outlier: !areFitted,
  }));
