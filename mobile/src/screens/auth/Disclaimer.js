import { useMutation } from '@tanstack/react-query';
import { acceptDisclaimer } from '../../api/account';
import { Button, Card, ListRow, Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { signOut } from '../../store/account';
import { CalendarClock, MessageCircle, Users } from '../../theme/icons';
import { Welcome } from './Welcome';

const POINTS = { listings: Users, source: CalendarClock, confirm: MessageCircle };

export function Disclaimer() {
  const { t } = useTranslation();
  const accept = useMutation({ mutationFn: acceptDisclaimer });
  return (
    <Welcome title={t('auth.disclaimer.title')}>
      <Card>
        {Object.entries(POINTS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`auth.disclaimer.${name}.title`)}
            detail={t(`auth.disclaimer.${name}.detail`)}
          />
        ))}
      </Card>
      <Notice tone="danger" message={accept.error?.message} />
      <Button title={t('auth.disclaimer.accept')} busy={accept.isPending} onPress={() => accept.mutate()} />
      <Button title={t('auth.disclaimer.signOut')} kind="quiet" onPress={() => signOut()} />
    </Welcome>
  );
}
