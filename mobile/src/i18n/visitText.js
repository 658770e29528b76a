import { reportTotal } from '../../../domain/places/visits.js';
import { i18n } from '.';
import { dateText } from './format';

export const monthText = (month) => dateText(`${month}-01`, 'longMonth');

/** "6 reports: 5 fine, 1 ill, latest March 2026" */
export function countsText(visits) {
  const outcomes = ['fine', 'ill', 'notEaten']
    .filter((outcome) => visits[outcome] > 0)
    .map((outcome) => i18n.t(`visits.tally.${outcome}`, { count: visits[outcome] }))
    .join(', ');
  return i18n.t('visits.counts', { count: reportTotal(visits), outcomes, month: monthText(visits.latestMonth) });
}

export const illnessText = (month) => i18n.t('visits.illness', { month: monthText(month) });
