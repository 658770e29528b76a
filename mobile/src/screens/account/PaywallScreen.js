import { useMutation, useQuery } from '@tanstack/react-query';
import { SEAT_LIMITS } from '../../../../domain/accounts/plans.js';
import { useFreshUser } from '../../api/account';
import { Button, Card, IconTile, ListRow, Notice, Page, Stack, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { Billing } from '../../services/billing';
import { useIsPlus } from '../../store/session';
import { CloudUpload, Globe, MegaphoneOff, Sparkles, Users } from '../../theme/icons';
import { RestoreButton } from './PlanCard';

const BENEFITS = { seats: Users, publish: Globe, backup: CloudUpload, noAds: MegaphoneOff };
const REASONS = ['seats', 'publish', 'backup'];

function Purchase({ onDone }) {
  const { t } = useTranslation();
  const offer = useQuery({ queryKey: ['billing'], queryFn: Billing.getPlan });
  const purchase = useMutation({
    mutationFn: Billing.purchase,
    onSuccess() {
      toast(t('account.paywall.bought'));
      onDone();
    },
  });
  const onSale = offer.data?.mode !== 'off';
  return (
    <>
      <Notice tone="danger" message={purchase.error?.message} />
      {onSale ? (
        <>
          <Text variant="meta" center>
            {t('account.paywall.noCharge')}
          </Text>
          <Button title={t('account.paywall.buy')} busy={purchase.isPending} onPress={() => purchase.mutate()} />
        </>
      ) : (
        <Notice message={t('account.paywall.notOnSale')} />
      )}
      <RestoreButton small kind="plain" />
    </>
  );
}

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  useFreshUser();
  const isPlus = useIsPlus();
  const asked = REASONS.find((reason) => reason === route.params?.reason) ?? 'general';
  const reason = isPlus ? 'active' : asked;
  const done = () => leaveScreen(navigation);
  return (
    <Page
      title={t('account.paywall.title')}
      footer={isPlus ? <Button title={t('common.done')} onPress={done} /> : <Purchase onDone={done} />}
    >
      <Stack gap="sm" style={{ alignItems: 'center' }}>
        <IconTile icon={BENEFITS[reason] ?? Sparkles} size={72} tone="brown" />
        <Text variant="title" center>
          {t(`account.paywall.reasons.${reason}.title`)}
        </Text>
        <Text tone="muted" center>
          {t(`account.paywall.reasons.${reason}.message`, SEAT_LIMITS)}
        </Text>
      </Stack>
      <Card>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.paywall.benefits.${name}.title`, SEAT_LIMITS)}
            detail={t(`account.paywall.benefits.${name}.detail`)}
          />
        ))}
      </Card>
    </Page>
  );
}
