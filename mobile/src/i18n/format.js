import { formatDate, formatDateRange } from '../../../domain/dates.js';
import { t } from '.';
import { remembered } from './remembered';

const dateText = remembered(formatDate);

export const shortDay = (date) => dateText(date, 'ddd, D MMM');

export const fullDate = (date) => dateText(date, 'D MMM YYYY');

export const dateRangeText = (range) => formatDateRange(range, dateText);

export const kilometresText = (metres) =>
  t('common.kilometres', { value: (metres / 1000).toFixed(metres < 100_000 ? 1 : 0) });

export const distanceText = (metres) =>
  metres < 995 ? t('common.metres', { value: Math.round(metres / 10) * 10 }) : kilometresText(metres);

export function durationText(seconds) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return minutes < 60
    ? t('common.minutes', { value: minutes })
    : t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export const cityArea = (city) => [city.region, city.country].filter(Boolean).join(', ');
