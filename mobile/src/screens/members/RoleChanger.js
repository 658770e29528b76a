import { useMutation } from '@tanstack/react-query';
import { changeRole } from '../../api/members';
import { RoleChoice } from './RoleChoice';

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
