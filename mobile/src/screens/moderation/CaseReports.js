import { useState } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { Button, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { SuspendButton } from './SuspendButton';

const SHOWN_AT_FIRST = 5;

function Report({ caseId, report, number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, reason, note, counted, byAuthor, canSuspend, createdAt } = report;
  const details = [
    t(`moderation.reasons.${reason}`),
    fullDate(deviceDate(createdAt)),
    !counted && t(byAuthor ? 'moderation.case.byAuthor' : 'moderation.case.uncounted'),
  ];
  return (
    <Row style={styles.report}>
      <Stack grow gap="none">
        {note ? <Text>{note}</Text> : null}
        <Text variant="meta">{details.filter(Boolean).join(' · ')}</Text>
      </Stack>
      {canSuspend && !byAuthor && (
        <SuspendButton
          caseId={caseId}
          reportId={id}
          title={t('moderation.suspend.reporter')}
          label={t('moderation.suspend.reporterLabel', { number })}
        />
      )}
    </Row>
  );
}

/** A case's current reports, oldest first. */
export function CaseReports({ caseId, reports }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? reports : reports.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((report, index) => (
        <Report key={report.id} caseId={caseId} report={report} number={index + 1} />
      ))}
      {shown.length < reports.length && (
        <Button
          small
          kind="plain"
          title={t('moderation.case.allReports', { count: reports.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  report: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
}));
