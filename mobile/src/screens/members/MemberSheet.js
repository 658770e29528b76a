import { removeMember } from '../../api/members';
import { Button, confirm, Sheet, toast, toastError } from '../../components';
import { askToHandOver } from '../../components/trips/askToHandOver';
import { useTranslation } from '../../i18n';
import { KeyRound, UserMinus } from '../../theme/icons';
import { RoleChanger } from './RoleChoice';

export function MemberSheet({ trip, member, onClose }) {
  const { t } = useTranslation();
  const name = member.displayName;

  async function remove() {
    onClose();
    const sure = await confirm({
      title: t('members.remove.title', { name }),
      message: t('members.remove.message'),
      confirmLabel: t('members.remove.confirm'),
      destructive: true,
    });
    if (!sure) return;
    await removeMember(member);
    toast(t('members.remove.done', { name }));
  }

  function handOver() {
    onClose();
    askToHandOver(trip, member).catch(toastError);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <RoleChanger member={member} />
      <Button title={t('guests.handOver.action')} icon={KeyRound} kind="soft" onPress={handOver} />
      <Button
        title={t('members.remove.action')}
        icon={UserMinus}
        kind="danger"
        onPress={() => remove().catch(toastError)}
      />
    </Sheet>
  );
}
