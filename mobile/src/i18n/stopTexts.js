import { createStopTexts } from '../../../domain/i18n/stopTexts.js';
import { formats, i18n } from '.';

export const { stopKicker, warningText, hoursText, monthText, countsText, illnessText } = createStopTexts({
  t: (key, values) => i18n.t(key, values),
  ...formats,
});
