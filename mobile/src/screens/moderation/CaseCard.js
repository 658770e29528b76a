import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { decideCase } from '../../api/moderation';
import { Badge, Button, Card, Meta, Row, Stack, Text, TextField, toast } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { monthText } from '../../i18n/stopTexts';
import { Gavel, UserX } from '../../theme/icons';
import { CaseReports } from './CaseReports';
import { SuspendButton } from './SuspendButton';

const SCREENS = {
  place: (placeId) => ['Place', { placeId }],
  event: (eventId) => ['Event', { eventId }],
  truck_stop: (truckStopId) => ['TruckStop', { truckStopId }],
  trip: (id) => ['CommunityTrip', { id }],
  visit_report: (_id, { visit }) => ['Place', { placeId: visit.placeId }],
};

function decisionText({ action, moderatorName, createdAt, note }) {
  const name = moderatorName ?? i18n.t('moderation.case.formerModerator');
  const line = i18n.t(`moderation.case.decided.${action}`, { name, date: fullDate(deviceDate(createdAt)) });
  return note ? `${line}: ${note}` : line;
}

function Decision({ item: { id, state, targetType, content, authorSuspended } }) {
  const { t } = useTranslation();
  const [note, setNote] = useState('');
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);

  async function decide(action) {
    setBusyWith(action);
    try {
      await decideCase(id, { action, note });
      toast(t(`moderation.case.done.${action === 'restore' && authorSuspended ? 'stillSuspended' : action}`));
    } catch (refusal) {
      setError(refusal.message);
      setBusyWith(null);
    }
  }

  const button = (action, kind, title) => (
    <Button
      small
      kind={kind}
      title={title}
      busy={busyWith === action}
      disabled={Boolean(busyWith)}
      onPress={() => decide(action)}
      style={styles.grow}
    />
  );
  return (
    <>
      <TextField
        hideLabel
        label={t(targetType === 'trip' ? 'moderation.case.noteToOwner' : 'moderation.case.note')}
        value={note}
        onChange={setNote}
        error={error}
      />
      <Row>
        {state !== 'restored' &&
          button('restore', 'soft', t(content?.hidden === false ? 'moderation.case.keep' : 'moderation.case.restore'))}
        {state !== 'hidden' &&
          button('hide', 'danger', t(content?.hidden ? 'moderation.case.keepHidden' : 'moderation.case.hide'))}
      </Row>
    </>
  );
}

export function CaseCard({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, targetType, targetId, state, content, reportCount, reasons, reports, decisions } = item;
  const title = content?.title ?? t('moderation.case.gone');
  return (
    <Card role="article" aria-label={title}>
      <Row>
        <Stack grow gap="none">
          <Text variant="kicker">{t(`moderation.targets.${targetType}`)}</Text>
          <Text variant="heading">{title}</Text>
        </Stack>
        {content && (
          <Button
            small
            kind="plain"
            title={t('moderation.case.open')}
            label={`${t('moderation.case.open')}: ${title}`}
            onPress={() => navigation.navigate(...SCREENS[targetType](targetId, content))}
          />
        )}
      </Row>
      {content?.gfLevel && <Text variant="label">{t(`common.gluten.${content.gfLevel}`)}</Text>}
      {content?.visit && (
        <Text variant="label">
          {t(`visits.outcomes.${content.visit.outcome}`)} · {monthText(content.visit.month)}
        </Text>
      )}
      {content?.texts.length > 0 && (
        <Text tone="muted" numberOfLines={8}>
          {content.texts.join('\n')}
        </Text>
      )}
      {state !== 'restored' && (
        <Row wrap gap="xs">
          <Badge title={t('moderation.case.reports', { count: reports.length })} />
          {reportCount < reports.length && (
            <Badge kind="softBrown" title={t('moderation.case.counted', { counted: reportCount })} />
          )}
          {content?.hidden && <Badge kind="warning" title={t('moderation.case.isHidden')} />}
          {reasons.map(({ reason, count }) => (
            <Badge key={reason} kind="softBrown" title={`${t(`moderation.reasons.${reason}`)} × ${count}`} />
          ))}
        </Row>
      )}
      <CaseReports caseId={id} reports={reports} />
      {decisions.map((decision, index) => (
        <Meta key={index} icon={Gavel}>
          {decisionText(decision)}
        </Meta>
      ))}
      {item.authorSuspended && <Meta icon={UserX}>{t('moderation.case.authorSuspended')}</Meta>}
      <Decision item={item} />
      {item.canSuspendAuthor && <SuspendButton caseId={id} icon={UserX} title={t('moderation.suspend.author')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
