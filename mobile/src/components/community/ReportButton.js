import { useNavigation } from '@react-navigation/native';
import { Button } from '..';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/session';
import { Flag } from '../../theme/icons';

/** For a trip, `targetId` is the community trip's id. Reporting needs an account. */
export function ReportButton({ targetType, targetId }) {
  const { t } = useTranslation();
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
