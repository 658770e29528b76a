import { useNavigation } from '@react-navigation/native';
import { changeProfile } from '../../api/account';
import { Button, Notice, Row, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { KeyRound } from '../../theme/icons';

/** Stays under the trips until a recovery code is made, or the offer is turned down. */
export default function RecoveryOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismiss = () =>
    changeProfile({ recoveryOfferDismissed: true }).then(() => toast(t('account.recovery.inProfile')), toastError);
  return (
    <Notice icon={KeyRound} title={t('account.recovery.offerTitle')} message={t('account.recovery.offer')}>
      <Row wrap>
        <Button
          small
          kind="card"
          title={t('account.recovery.get')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        <Button small kind="plain" title={t('account.recovery.dismiss')} onPress={dismiss} />
      </Row>
    </Notice>
  );
}
