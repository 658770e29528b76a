import { useMutation } from '@tanstack/react-query';
import { Button, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { Billing } from '../../services/billing';

export function RestoreButton(look) {
  const { t } = useTranslation();
  const restore = useMutation({
    mutationFn: Billing.restore,
    onSuccess: (plan) => toast(t(`account.plan.restored.${plan}`)),
    onError: toastError,
  });
  return (
    <Button title={t('account.plan.restore')} busy={restore.isPending} onPress={() => restore.mutate()} {...look} />
  );
}
