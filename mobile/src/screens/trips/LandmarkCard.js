import { Card, Text, toast } from '../../components';
import { SightRow } from '../../components/places/ResultRow';
import { useTranslation } from '../../i18n';
import { AddChoiceButton } from './AddChoiceButton';
import { stopFieldsOf } from './venues';

/** A sight that was tapped on the map. With a `day`, one more tap adds it there. */
export function LandmarkCard({ sight, tripId, day, style }) {
  const { t } = useTranslation();
  const fields = { ...stopFieldsOf(sight), dayId: day?.id };
  const onAdded = () => toast(t('trips.addStop.added', { title: fields.title, number: day.number }));
  return (
    <Card testID="landmark-card" style={style}>
      {day && <Text variant="kicker">{t('map.addToDay', { number: day.number })}</Text>}
      <SightRow
        sight={{ ...sight, distanceM: undefined }}
        note={
          sight.listedNearby > 0
            ? t('search.sights.listed', { count: sight.listedNearby })
            : t('search.sights.noneListed')
        }
        end={day && <AddChoiceButton tripId={tripId} fields={fields} onAdded={onAdded} />}
      />
    </Card>
  );
}
