import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { passwordReset } from '../../../../../domain/schemas/accountAccess.js';
import { previewResetLink, resetPassword } from '../../../api/accountAccess';
import { Button, Loaded, Notice } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n';
import { leaveScreen } from '../../../navigation/actions';
import { useUser } from '../../../store/session';
import { AskOperator } from './AskOperator';
import { NewPasswordField } from './NewPasswordField';
import { Welcome } from '../Welcome';

function ResetForm({ token, email, onDone }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    schema: passwordReset,
    initial: { password: '' },
    toInput: (values) => ({ ...values, token }),
    onSubmit: (input) => resetPassword(email, input).then(onDone),
  });
  return (
    <>
      <NewPasswordField form={form} />
      <Notice message={t('auth.reset.effect')} />
      <Notice tone="warning" message={user && user.email !== email && t('auth.reset.other', { email: user.email })} />
      <Notice tone="danger" message={form.problem} />
      <Button title={t('account.password.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function Reset({ token, onLeave }) {
  const { t } = useTranslation();
  const [isDone, setDone] = useState(false);
  // Signing in fetches every query again, and by then the link is used up. A mutation is asked only once.
  const { data, error, mutate: preview } = useMutation({ mutationFn: () => previewResetLink(token) });
  useEffect(() => preview(), [preview]);

  if (isDone)
    return (
      <Welcome title={t('auth.reset.doneTitle')} message={t('account.password.done')}>
        <Button title={t('auth.reset.toTrips')} onPress={onLeave} />
      </Welcome>
    );
  return (
    <Welcome title={t('auth.reset.title')} message={data && t('auth.reset.for', { email: data.email })}>
      {error?.code === 'link_ended' ? (
        <AskOperator title={t('auth.reset.ended')} />
      ) : (
        <Loaded query={{ data, error, refetch: () => preview() }}>
          {({ email }) => <ResetForm token={token} email={email} onDone={() => setDone(true)} />}
        </Loaded>
      )}
      <Button title={t('common.cancel')} kind="plain" onPress={onLeave} />
    </Welcome>
  );
}

/** Opens signed in too, since someone who has forgotten their password may still be signed in somewhere. */
export function ResetPasswordScreen({ navigation, route }) {
  const { token } = route.params;
  return <Reset key={token} token={token} onLeave={() => leaveScreen(navigation)} />;
}
