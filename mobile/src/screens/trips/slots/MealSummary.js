import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import { Meta } from '../../../components';
import { t } from '../../../i18n';

/** `trip` is a card, from `summarizeTrip`. */
export const MealSummary = ({ trip }) => (
  <>
    <Meta icon={Utensils}>{t('meals.summary', trip.meals)}</Meta>
    {trip.warningCount > 0 && (
      <Meta icon={TriangleAlert} tone="warning">
        {t('meals.warningCount', { count: trip.warningCount })}
      </Meta>
    )}
  </>
);
