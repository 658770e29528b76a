import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useChangesSinceLastVisit } from '../../api/lastVisit';
import { Button, Notice, Row } from '../../components';
import { describeChange } from '../../components/sync/describeChange';
import { useTranslation } from '../../i18n';
import { readTrip } from '../../sync';
import { RotateCcwClock as History } from '../../theme/icons';

// More would push the plan off a small screen, and the history has the rest.
const MOST_LINES = 3;

export function SinceLastVisit({ tripId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const news = useChangesSinceLastVisit(tripId);
  const [dismissed, setDismissed] = useState(null);
  const trip = readTrip(tripId);
  if (!news?.count || news === dismissed || !trip) return null;

  const sentences = new Set(news.items.map((change) => describeChange(change, trip).sentence));
  function openHistory() {
    setDismissed(news);
    navigation.navigate('History', { tripId });
  }
  return (
    <Notice
      tone="action"
      icon={History}
      title={t('guests.news.title', { count: news.count })}
      message={[...sentences].slice(0, MOST_LINES).join('\n')}
    >
      <Row wrap gap="xs">
        <Button small kind="card" title={t('guests.news.history')} onPress={openHistory} />
        <Button small kind="quiet" title={t('members.sync.dismiss')} onPress={() => setDismissed(news)} />
      </Row>
    </Notice>
  );
}
