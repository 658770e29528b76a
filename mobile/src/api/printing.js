import { deviceClock, i18n } from '../i18n';
import { usesMiles } from '../i18n/units';
import { api } from './client';

const PRINTING_MS = 120_000;
const REFUSALS = { 400: 'printing.tooLong', 429: 'printing.busy', 503: 'printing.busy' };

/** The bytes of a trip's PDF, in this phone's language, units and clock. */
export async function fetchPrintedPlan(tripId, options) {
  const query = { ...options, lang: i18n.resolvedLanguage, miles: usesMiles(), hour12: deviceClock.uses12Hours };
  try {
    const config = { responseType: 'arraybuffer', timeout: PRINTING_MS };
    return new Uint8Array(await api.get(`/trips/${tripId}/itinerary.pdf`, query, config));
  } catch (error) {
    // A refusal arrives as bytes too, so it is known only by its status.
    throw REFUSALS[error.status] ? new Error(i18n.t(REFUSALS[error.status])) : error;
  }
}
