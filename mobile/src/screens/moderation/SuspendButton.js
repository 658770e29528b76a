import { useMutation } from '@tanstack/react-query';
import { liftSuspension, suspendAccount } from '../../api/moderation';
import { Button, confirm, toastError, toastWithUndo } from '../../components';
import { useTranslation } from '../../i18n';

/** Suspends a case's author, or with `reportId` the sender of that report. */
export function SuspendButton({ caseId, reportId, ...button }) {
  const { t } = useTranslation();
  const suspension = useMutation({
    mutationFn: () => suspendAccount({ caseId, reportId }),
    onSuccess: ({ id }) => toastWithUndo(t('moderation.suspend.done'), () => liftSuspension(id)),
    onError: toastError,
  });

  async function ask() {
    const sure = await confirm({
      title: t(reportId ? 'moderation.suspend.reporterQuestion' : 'moderation.suspend.authorQuestion'),
      message: t('moderation.suspend.detail'),
      confirmLabel: t('moderation.suspend.confirm'),
      destructive: true,
    });
    if (sure) suspension.mutate();
  }
  return <Button small kind="quiet" busy={suspension.isPending} onPress={ask} {...button} />;
}
