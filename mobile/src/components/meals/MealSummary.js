import { useMemo } from 'react';
import { countWarnings } from '../../../../domain/trips/summary.js';
import { useTripHours } from '../../api/meals';
import { Meta } from '..';
import { useTranslation } from '../../i18n';
import { readTrip, useSync } from '../../sync';
import { TriangleAlert, Utensils } from '../../theme/icons';

function WarningCount({ card }) {
  const { t } = useTranslation();
  const hours = useTripHours(card.id);
  const revisionOnPhone = useSync((state) => state.snapshots[card.id]?.trip.revision);
  // Counted again when the card changes, which is shortly after an edit, so that counting never slows the edit.
  const count = useMemo(() => {
    const trip = revisionOnPhone >= card.revision && readTrip(card.id);
    return trip ? countWarnings(trip, hours) : card.warningCount;
  }, [card, hours, revisionOnPhone]);
  return (
    count > 0 && (
      <Meta icon={TriangleAlert} tone="warning">
        {t('meals.warningCount', { count })}
      </Meta>
    )
  );
}

/** `trip` is a card, from `summarizeTrip`. Nothing needs a look in a trip that `isOver`. */
export const MealSummary = ({ trip, isOver }) => {
  const { t } = useTranslation();
  return (
    <>
      <Meta icon={Utensils}>{t('meals.summary', trip.meals)}</Meta>
      {!isOver && <WarningCount card={trip} />}
    </>
  );
};
