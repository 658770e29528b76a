import { REPORT_REASONS, REPORTS_TO_HIDE } from '../../../../domain/community/reports.js';
import { reportInput } from '../../../../domain/schemas/reports.js';
import { hideContributor, sendReport, showContributor, useOwnReport } from '../../api/moderation';
import {
  Button,
  Card,
  confirm,
  ListRow,
  Loaded,
  Notice,
  Page,
  TextField,
  toast,
  toastError,
  toastWithUndo,
} from '../../components';
import { ChoiceList } from '../../components/ui/ChoiceList';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n, useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { CircleCheck, EyeOff } from '../../theme/icons';

const reasonOptions = () =>
  REPORT_REASONS.map((value) => ({
    value,
    title: i18n.t(`moderation.reasons.${value}`),
    detail: i18n.t(`moderation.reasonHints.${value}`),
  }));

function ruleText({ isOwn, wouldCount }) {
  if (isOwn) return i18n.t('moderation.report.own');
  return wouldCount
    ? i18n.t('moderation.report.rule', { count: REPORTS_TO_HIDE })
    : i18n.t('moderation.report.uncounted');
}

function HideContributor({ target, onHidden }) {
  const { t } = useTranslation();
  async function hide() {
    const sure = await confirm({
      title: t('moderation.mute.question'),
      message: t('moderation.mute.detail'),
      confirmLabel: t('moderation.mute.confirm'),
    });
    if (!sure) return;
    const { id } = await hideContributor(target);
    toastWithUndo(t('moderation.mute.done'), () => showContributor(id));
    onHidden();
  }
  return (
    <Card>
      <ListRow
        icon={EyeOff}
        title={t('moderation.mute.title')}
        detail={t('moderation.mute.detail')}
        onPress={() => hide().catch(toastError)}
      />
    </Card>
  );
}

export default function ReportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const target = { targetType, targetId };
  const query = useOwnReport(target);
  const form = useForm({
    schema: reportInput,
    initial: { reason: null, note: '' },
    toInput: (values) => ({ ...target, ...values }),
    async onSubmit(report) {
      await sendReport(report);
      toast(t('moderation.report.sent'));
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.changed.includes('note') && !form.busy);
  const canReport = query.data && !query.data.report;

  return (
    <Page
      title={t(`moderation.report.title.${targetType}`, { defaultValue: '' })}
      footer={
        canReport && (
          <>
            <Notice tone="danger" message={form.problem} />
            <Button title={t('moderation.report.send')} busy={form.busy} onPress={form.submit} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ report, isOwn, wouldCount, canHideContributor }) => (
          <>
            {report ? (
              <Notice
                tone="action"
                icon={CircleCheck}
                message={t('moderation.report.already', { reason: t(`moderation.reasons.${report.reason}`) })}
              />
            ) : (
              <>
                <ChoiceList
                  label={t('moderation.report.reason')}
                  options={reasonOptions()}
                  {...form.field('reason')}
                  error={form.errors.reason && t('moderation.report.pickReason')}
                />
                <TextField
                  multiline
                  label={t('moderation.report.note')}
                  hint={ruleText({ isOwn, wouldCount })}
                  {...form.field('note')}
                />
              </>
            )}
            {/* The screen behind this one shows what was just hidden, so it goes too. */}
            {canHideContributor && <HideContributor target={target} onHidden={() => navigation.pop(2)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
