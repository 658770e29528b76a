import { useState } from 'react';
import { copyConcerns } from '../../../../../domain/community/copyCheck.js';
import { can } from '../../../../../domain/trips/members.js';
import { endCopyCheck } from '../../../api/community';
import { Button, Card, IconTile, ListRow, Meta, toastError } from '../../../components';
import { warningLook } from '../../../components/trips/StopWarning';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { warningText } from '../../../i18n/stopTexts';
import { tripActions } from '../../../sync';
import { CircleOff, TriangleAlert } from '../../../theme/icons';

const SHOWN_AT_FIRST = 3;

function Concern({ concern: { stop, state, claimChange }, onOpen }) {
  const { t } = useTranslation();
  return (
    <ListRow title={stop.title} detail={shortDay(state.date)} onPress={onOpen}>
      {claimChange && (
        <Meta icon={CircleOff} tone="warning">
          {t(`community.check.${claimChange}`)}
        </Meta>
      )}
      {state.warning && <Meta {...warningLook(state)}>{warningText(state)}</Meta>}
    </ListRow>
  );
}

/** Heads a copy of a community trip, while some of its places have changed or do not fit its dates. */
export function CopyCheck({ trip, hours, onShowStop }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const concerns = copyConcerns(trip, hours);
  if (concerns.length === 0) return null;
  const shown = showsAll ? concerns : concerns.slice(0, SHOWN_AT_FIRST);
  const dismiss = () => endCopyCheck(trip.id).then(() => tripActions.refreshTrip(trip.id));

  return (
    <Card testID="copy-check">
      <ListRow
        start={<IconTile icon={TriangleAlert} tone="warning" />}
        title={t('community.check.title', { count: concerns.length })}
        detail={t('community.check.message')}
      />
      {shown.map((concern) => (
        <Concern key={concern.stop.id} concern={concern} onOpen={() => onShowStop(concern.stop.id)} />
      ))}
      {shown.length < concerns.length ? (
        <Button small kind="soft" title={t('community.check.all')} onPress={() => setShowsAll(true)} />
      ) : (
        can(trip.role, 'edit') && (
          <Button small kind="soft" title={t('community.check.dismiss')} onPress={() => dismiss().catch(toastError)} />
        )
      )}
    </Card>
  );
}
