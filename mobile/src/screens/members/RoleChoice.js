import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { INVITE_ROLES } from '../../../../domain/trips/invites.js';
import { Labelled, PillChoice } from '../../components';
import { t } from '../../i18n';

export const ROLE_ICONS = { editor: Pencil, viewer: Eye };

export const RoleChoice = ({ value, onChange, error }) => (
  <Labelled label={t('members.role')} hint={t(`members.roleHints.${value}`)} error={error}>
    <PillChoice
      wrap
      label={t('members.role')}
      options={INVITE_ROLES.map((role) => ({ value: role, title: t(`common.roles.${role}`), icon: ROLE_ICONS[role] }))}
      value={value}
      onChange={onChange}
    />
  </Labelled>
);
