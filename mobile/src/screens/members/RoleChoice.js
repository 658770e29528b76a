import { INVITE_ROLES } from '../../../../domain/trips/invites.js';
import { Labelled, PillChoice } from '../../components';
import { useTranslation } from '../../i18n';
import { Eye, Pencil } from '../../theme/icons';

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
