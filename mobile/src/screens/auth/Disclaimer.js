import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { api } from '../../api/client';
import { Button, Card, ListRow, Notice } from '../../components';
import { t } from '../../i18n';
import { signOut } from '../../store/account';
import { setUser } from '../../store/session';
import { Welcome } from './Welcome';

const POINTS = { listings: Users, source: CalendarClock, confirm: MessageCircle };

export function Disclaimer() {
  const accept = useMutation({ mutationFn: () => api.post('/me/disclaimer'), onSuccess: setUser });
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
