import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { Utensils } from '../../theme/icons';
import { Button } from '../ui/Button';

/** Opens Eat now. `onLeave` closes the sheet that holds the button, and other props are Button's. */
export function EatNowButton({ tripId, onLeave, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function open() {
    onLeave?.();
    navigation.navigate('EatNow', tripId && { tripId });
  }
  return <Button small icon={Utensils} title={t('eatNow.title')} onPress={open} {...button} />;
}
