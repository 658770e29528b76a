import { formats } from '.';

export const { dateText, shortDay, fullDate, monthName, dateRangeText, clockText, timesText, zoneText } = formats;
export const { longDistanceText, distanceText, radiusText, durationText, legText, travelTotalText } = formats;
export const { momentText, routeText, cityArea } = formats;
