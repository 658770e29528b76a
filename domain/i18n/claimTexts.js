// How a gluten claim is worded, for the app's screens and for what the server writes.
import { claimOf } from '../places/claims.js';
import { LISTED_LEVELS } from '../places/places.js';

/** Takes a reader's `t` and formats. */
export function createClaimTexts({ t, dateText }) {
  const sourceLabel = ({ source, sourceName }) => sourceName ?? t(`common.gluten.source.${source}`);

  /** A place's `level`. When that is a claim, its `origin` gives the source and date, and there may be a `doubt`. */
  function claimTexts(place) {
    if (place.removed) return { level: t('explore.takenDown.removed') };
    if (place.hidden) return { level: t('common.gluten.underReview') };
    if (!LISTED_LEVELS.includes(place.gfLevel)) return { level: t('common.gluten.unknown') };
    const { gfSources, gfDisputed } = claimOf(place);
    const [deciding] = gfSources;
    const doubt = (gfDisputed && 'disputed') || (place.unconfirmed && 'unconfirmed');
    return {
      level: t(`common.gluten.${place.gfLevel}`),
      origin: t('common.gluten.claim', { source: sourceLabel(deciding), date: dateText(deciding.date, 'shortMonth') }),
      doubt: doubt && t(`explore.claim.${doubt}`),
    };
  }

  return { sourceLabel, claimTexts };
}
