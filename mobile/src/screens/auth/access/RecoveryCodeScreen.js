import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { deviceDate } from '../../../../../domain/dates.js';
import { passwordCheck } from '../../../../../domain/schemas/accountAccess.js';
import { makeRecoveryCode } from '../../../api/accountAccess';
import { Button, Card, Notice, Page, Row, Text, toast, toastError } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n';
import { fullDate } from '../../../i18n/format';
import { leaveScreen } from '../../../navigation/actions';
import { shareFile } from '../../../services/share';
import { useUser } from '../../../store/session';
import { Copy, KeyRound, Share2 } from '../../../theme/icons';
import { OwnPasswordField } from './OwnPasswordField';

function NewCode({ code, email }) {
  const { t } = useTranslation();
  const copy = () => setStringAsync(code).then(() => toast(t('account.recovery.copied')), toastError);
  const save = () =>
    shareFile({
      name: `${t('account.links.RecoveryCode')}.txt`,
      mimeType: 'text/plain',
      text: t('account.recovery.file', { email, code }),
    }).catch(toastError);
  return (
    <>
      <Card>
        <Text selectable center variant="heading" testID="recovery-code">
          {code}
        </Text>
        <Row wrap style={{ justifyContent: 'center' }}>
          <Button small kind="soft" icon={Copy} title={t('account.recovery.copy')} onPress={copy} />
          <Button small kind="soft" icon={Share2} title={t('account.recovery.saveFile')} onPress={save} />
        </Row>
      </Card>
      <Notice tone="warning" icon={KeyRound} title={t('account.recovery.once')} message={t('account.recovery.keep')} />
    </>
  );
}

export function RecoveryCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, recoveryCodeAt } = useUser() ?? {};
  const [code, setCode] = useState(null);
  const form = useForm({
    schema: passwordCheck,
    initial: { password: '' },
    onSubmit: async (input) => setCode(await makeRecoveryCode(input)),
  });
  const title = t('account.links.RecoveryCode');

  if (code)
    return (
      <Page
        title={title}
        footer={<Button title={t('account.recovery.saved')} onPress={() => leaveScreen(navigation)} />}
      >
        <NewCode code={code} email={email} />
      </Page>
    );
  const action = t(recoveryCodeAt ? 'account.recovery.renew' : 'account.recovery.make');
  return (
    <Page title={title} footer={<Button title={action} busy={form.busy} onPress={form.submit} />}>
      <Text tone="muted">{t('account.recovery.about')}</Text>
      <OwnPasswordField form={form} />
      <Notice
        message={recoveryCodeAt && t('account.recovery.replaces', { date: fullDate(deviceDate(recoveryCodeAt)) })}
      />
      <Notice tone="danger" message={form.problem} />
    </Page>
  );
}
