import { useMutation } from '@tanstack/react-query';
import { deviceDate } from '../../../../domain/dates.js';
import { SEAT_LIMITS } from '../../../../domain/accounts/plans.js';
import { Button, Card, ListRow, Row, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { useIsPlus } from '../../store/session';
import { Sparkles } from '../../theme/icons';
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

export function PlanCard({ user, onUpgrade }) {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const date = user.plusExpiresAt && fullDate(deviceDate(user.plusExpiresAt));
  const freeDetail = date ? 'account.plan.ended' : 'account.plan.freeDetail';
  return (
    <Card>
      <ListRow
        icon={Sparkles}
        title={t(isPlus ? 'account.plan.plus' : 'account.plan.free')}
        detail={t(isPlus ? 'account.plan.until' : freeDetail, { date, seats: SEAT_LIMITS.free })}
      />
      <Row wrap>
        {!isPlus && <Button small title={t('account.plan.upgrade')} style={{ flexGrow: 1 }} onPress={onUpgrade} />}
        <RestoreButton small kind="soft" style={{ flexGrow: 1 }} />
      </Row>
    </Card>
  );
}
