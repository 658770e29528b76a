import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { invitePath } from '../../../../domain/trips/members.js';
import { acceptInvite, useInvitePreview } from '../../api/members';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Loaded,
  Loading,
  Meta,
  Notice,
  Placeholder,
  Stack,
  Text,
  toastError,
} from '../../components';
import { useTranslation } from '../../i18n';
import { dateRangeText, routeText } from '../../i18n/format';
import { openTrip } from '../../navigation/actions';
import { linkToInstalledApp } from '../../services/installedApp';
import { holdInvite, releaseInvite } from '../../store/heldInvite';
import { useUser } from '../../store/session';
import { space, themedStyles } from '../../theme';
import { CalendarDays, MapPin, TicketX } from '../../theme/icons';
import { ROLE_ICONS } from './RoleChoice';

function InviteCard({ invite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Stack gap="sm" style={styles.top}>
        <Avatar name={invite.invitedBy} size={64} />
        <Text center>{t('members.join.invitedBy', { name: invite.invitedBy })}</Text>
        <Text variant="title" center>
          {invite.title}
        </Text>
        <Meta icon={MapPin}>{routeText(invite.route)}</Meta>
        <Meta icon={CalendarDays}>{dateRangeText(invite)}</Meta>
      </Stack>
      <Stack style={styles.role}>
        <ListRow
          icon={ROLE_ICONS[invite.role]}
          title={t(`members.join.as.${invite.role}`)}
          detail={t(`members.roleHints.${invite.role}`)}
        />
      </Stack>
    </Card>
  );
}

function Accept({ code }) {
  const { t } = useTranslation();
  const accept = useMutation({ mutationFn: () => acceptInvite(code), onSuccess: (trip) => openTrip(trip.id) });
  return (
    <>
      <Notice tone="danger" message={accept.error?.message} />
      <Button title={t('members.join.accept')} busy={accept.isPending} onPress={() => accept.mutate()} />
    </>
  );
}

function SignInFirst({ code, invite: { title, invitedBy } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goTo = (screen) => () => {
    holdInvite({ code, title, invitedBy });
    navigation.navigate(screen);
  };
  return (
    <Stack gap="sm">
      <Button title={t('members.join.register')} onPress={goTo('Register')} />
      <Button title={t('members.join.signIn')} kind="soft" onPress={goTo('SignIn')} />
    </Stack>
  );
}

/** What a code leads to: the trip itself for a member, the invite for anyone else, or why it leads nowhere. */
export function Invitation({ code, onRetype }) {
  const { t } = useTranslation();
  const user = useUser();
  const preview = useInvitePreview(code);
  const ready = Boolean(user?.disclaimerAcceptedAt);
  const tripId = preview.data?.tripId;
  const appLink = linkToInstalledApp(invitePath(code));

  useEffect(() => {
    if (ready) releaseInvite();
    if (ready && tripId) openTrip(tripId);
  }, [ready, tripId]);

  if (tripId) return <Loading />;
  if (preview.error?.code?.startsWith('invite_')) {
    return (
      <>
        <Placeholder
          icon={TicketX}
          tone="brown"
          title={t(`members.join.dead.${preview.error.code}`)}
          message={preview.error.message}
          action={{ title: t('members.join.retype'), kind: 'soft', onPress: onRetype }}
        />
        {!user && preview.error.code === 'invite_used' && (
          <Text variant="meta" center>
            {t('members.join.usedByYou')}
          </Text>
        )}
      </>
    );
  }
  return (
    <Loaded query={preview}>
      {(invite) => (
        <>
          <InviteCard invite={invite} />
          {user ? <Accept code={code} /> : <SignInFirst code={code} invite={invite} />}
          {appLink && (
            <Button
              title={t('members.join.openApp')}
              kind="plain"
              onPress={() => Linking.openURL(appLink).catch(toastError)}
            />
          )}
          <Text variant="meta" center>
            {user ? t('members.join.seenAs', { name: user.displayName }) : t('members.join.free')}
          </Text>
        </>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  top: { alignItems: 'center', padding: space.lg, backgroundColor: colors.actionTint },
  role: { padding: space.md },
}));
