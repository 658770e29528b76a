import { profileChanges } from '../../../../domain/schemas/auth.js';
import { changeProfile } from '../../api/account';
import { Button, Notice, Page, TextField } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { useUser } from '../../store/session';

export default function ChangeNameScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: profileChanges,
    initial: { displayName: useUser()?.displayName },
    async onSubmit(changes) {
      await changeProfile(changes);
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.dirty && !form.busy);
  return (
    <Page
      title={t('account.links.ChangeName')}
      footer={<Button title={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <Notice tone="danger" message={form.problem} />
    </Page>
  );
}
