import { Avatar, Card, ListRow, Page, PillChoice, RoundButton, Text } from '../../components';
import { LanguageChoice } from '../../components/ui/LanguageChoice';
import { useTranslation } from '../../i18n';
import { UNIT_CHOICES, useUnitChoice } from '../../i18n/units';
import { useUser } from '../../store/session';
import { useThemeChoice } from '../../theme';
import {
  Bell,
  BookOpen,
  Bookmark,
  CloudDownload,
  EyeOff,
  Heart,
  KeyRound,
  Mail,
  Pencil,
  Route,
  Shield,
  ShieldCheck,
  Smartphone,
  Trash,
  Users,
} from '../../theme/icons';
import { InstallHint } from './InstallHint';
import { PlanCard } from './PlanCard';
import { SignOutRow } from './SignOutRow';

const THEME_CHOICES = ['system', 'light', 'dark'];

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const { choice } = useThemeChoice();
  const units = useUnitChoice((state) => state.choice);
  if (!user) return null;

  const link = (screen, icon, options) => (
    <ListRow
      icon={icon}
      title={t(`account.links.${screen}`)}
      onPress={() => navigation.navigate(screen)}
      {...options}
    />
  );

  return (
    <Page tab kicker={t('account.kicker')} title={t('account.title')}>
      <Card>
        <ListRow
          start={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          detail={user.email}
          end={
            <RoundButton
              icon={Pencil}
              kind="soft"
              label={t('account.links.ChangeName')}
              onPress={() => navigation.navigate('ChangeName')}
            />
          }
        />
      </Card>
      <InstallHint />
      <PlanCard user={user} onUpgrade={() => navigation.navigate('Paywall')} />
      <Card style={{ gap: 0 }}>
        <ListRow icon={Users} title={t('diners.title')} onPress={() => navigation.navigate('Diners')} />
        {link('SavedPlaces', Bookmark)}
        <ListRow icon={Route} title={t('community.saved.title')} onPress={() => navigation.navigate('SavedTrips')} />
        <ListRow icon={Heart} title={t('visits.list.title')} onPress={() => navigation.navigate('OwnVisits')} />
        {link('AlertSettings', Bell)}
        {link('HiddenContributors', EyeOff)}
        {user.isModerator && link('Moderation', Shield)}
      </Card>
      <Card>
        <LanguageChoice />
        <Text variant="strong">{t('account.theme.title')}</Text>
        <PillChoice
          wrap
          label={t('account.theme.title')}
          options={THEME_CHOICES.map((value) => ({ value, title: t(`account.theme.${value}`) }))}
          value={choice}
          onChange={(value) => useThemeChoice.setState({ choice: value })}
        />
        <Text variant="strong">{t('travel.units.title')}</Text>
        <PillChoice
          wrap
          label={t('travel.units.title')}
          options={UNIT_CHOICES.map((value) => ({ value, title: t(`travel.units.${value}`) }))}
          value={units}
          onChange={(value) => useUnitChoice.setState({ choice: value })}
        />
      </Card>
      <Card style={{ gap: 0 }}>
        {link('ChangeEmail', Mail)}
        {link('ChangePassword', KeyRound)}
        {link('RecoveryCode', ShieldCheck, { detail: user.recoveryCodeAt === null && t('account.recovery.none') })}
        {link('Devices', Smartphone)}
        {link('DownloadData', CloudDownload)}
      </Card>
      <Card style={{ gap: 0 }}>
        {link('Credits', BookOpen)}
        <SignOutRow />
        {link('DeleteAccount', Trash, { destructive: true })}
      </Card>
    </Page>
  );
}
