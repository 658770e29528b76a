import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { CircleAlert, ClipboardPen, CloudUpload, EyeOff } from '../../theme/icons';
import { ListRow, Meta } from '..';

/** What has become of the user's own report, when it is not simply public. */
export function ReportStatus({ report }) {
  const { t } = useTranslation();
  if (report.refusal)
    return (
      <Meta icon={CircleAlert} tone="danger">
        {t('visits.own.refused', { reason: report.refusal })}
      </Meta>
    );
  if (report.isUnsent) return <Meta icon={CloudUpload}>{t('visits.own.unsent')}</Meta>;
  if (!report.hidden) return null;
  return (
    <Meta icon={EyeOff} tone="warning">
      {t(report.removed ? 'visits.own.removed' : 'visits.own.hidden')}
    </Meta>
  );
}

/** Opens the form: for the user's `report`, or with none for a first one. */
export function OwnReportRow({ report, title, onPress }) {
  const { t } = useTranslation();
  if (!report)
    return <ListRow icon={ClipboardPen} title={t('visits.own.add')} detail={t('visits.own.why')} onPress={onPress} />;
  return (
    <ListRow
      icon={ClipboardPen}
      title={title ?? t('visits.own.change')}
      detail={`${t(`visits.outcomes.${report.outcome}`)} · ${fullDate(report.visitedOn)}`}
      onPress={onPress}
    >
      <ReportStatus report={report} />
    </ListRow>
  );
}
