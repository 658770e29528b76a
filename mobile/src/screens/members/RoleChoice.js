import { useMutation } from '@tanstack/react-query';
import { INVITE_ROLES } from '../../../../domain/trips/members.js';
import { Labelled, PillChoice } from '../../components';
import { useTranslation } from '../../i18n';
import { Eye, Link, Pencil } from '../../theme/icons';
import { changeRole } from '../../api/members';

export const ROLE_ICONS = { editor: Pencil, viewer: Eye };

/** `withGuest` adds a guest link to the choices, with the value `guest`. */
export const RoleChoice = ({ value, onChange, error, withGuest }) => {
  const { t } = useTranslation();
  const roles = INVITE_ROLES.map((role) => ({ value: role, title: t(`common.roles.${role}`), icon: ROLE_ICONS[role] }));
  const hint = t(value === 'guest' ? 'guests.link.hint' : `members.roleHints.${value}`);
  return (
    <Labelled label={t('members.role')} hint={hint} error={error}>
      <PillChoice
        wrap
        label={t('members.role')}
        options={withGuest ? [...roles, { value: 'guest', title: t('guests.link.badge'), icon: Link }] : roles}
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
