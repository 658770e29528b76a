import { Card, Row, Stack, Text, toast } from '../../components';
import { t } from '../../i18n';
import { AddChoiceButton } from './AddChoiceButton';
import { stopFieldsOf } from './venues';

/** A sight that was tapped on the map. With a `day`, one more tap adds it there. */
export function LandmarkCard({ sight, tripId, day, style }) {
  const fields = { ...stopFieldsOf(sight), dayId: day?.id };
  const onAdded = () => toast(t('trips.addStop.added', { title: fields.title, number: day.number }));
  return (
    <Card testID="landmark-card" style={style}>
      <Row>
        <Stack grow gap="none">
          {day && <Text variant="kicker">{t('map.addToDay', { number: day.number })}</Text>}
          <Text variant="strong">{sight.name}</Text>
          <Text variant="meta">
            {[sight.localName, t('map.listedNearby', { count: sight.listedNearby })].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {day && <AddChoiceButton tripId={tripId} fields={fields} onAdded={onAdded} />}
      </Row>
    </Card>
  );
}
