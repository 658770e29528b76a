import { useMutation } from '@tanstack/react-query';
import { INVITE_ROLES } from '../../../../domain/trips/members.js';
import { Labelled, PillChoice } from '../../components';
import { useTranslation } from '../../i18n';
import { Eye, Pencil } from '../../theme/icons';
import { changeRole } from '../../api/members';

export const ROLE_ICONS = { editor: Pencil, viewer: Eye };

export const RoleChoice = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  return (
    <Labelled label={t('members.role')} hint={t(`members.roleHints.${value}`)} error={error}>
      <PillChoice
        wrap
        label={t('members.role')}
        options={INVITE_ROLES.map((role) => ({
          value: role,
          title: t(`common.roles.${role}`),
          icon: ROLE_ICONS[role],
        }))}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
};

/** Changes the role of a member or an invite as soon as one is picked. */
export function RoleChanger({ member }) {
  const change = useMutation({ mutationFn: (role) => changeRole(member, role), scope: { id: member.id } });
  return (
    <RoleChoice
      value={change.isPending ? change.variables : member.role}
      error={change.error?.message}
      onChange={change.mutate}
    />
  );
}
