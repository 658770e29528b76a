import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { Button } from '..';
import { t } from '../../i18n';
import { useUser } from '../../store/session';

/** For a trip, `targetId` is the community trip's id. Reporting needs an account. */
export function ReportButton({ targetType, targetId }) {
  const navigation = useNavigation();
  if (!useUser()) return null;
  return (
    <Button
      small
      kind="quiet"
      icon={Flag}
      title={t(`moderation.report.title.${targetType}`)}
      onPress={() => navigation.navigate('Report', { targetType, targetId })}
    />
  );
}
