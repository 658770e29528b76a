import { deviceDate } from '../../../../domain/dates.js';
import { Avatar, Badge, Icon, IconTile, Row, Stack, Text, Touchable } from '../../components';
import { i18n } from '../../i18n';
import { dateText } from '../../i18n/format';
import { ChevronRight, Link, Mail } from '../../theme/icons';
import { hasExpired } from '../../api/members';

const ROLE_BADGES = { owner: 'brown', editor: 'soft', viewer: 'neutral' };

export const expiryText = (invite) =>
  i18n.t(hasExpired(invite) ? 'members.invite.expiredOn' : 'members.invite.expiresOn', {
    date: dateText(deviceDate(invite.inviteExpiresAt), 'dayAndMonth'),
  });

function describe(member, isSelf) {
  const role = i18n.t(`common.roles.${member.role}`);
  if (member.state === 'active') {
    const name = isSelf ? i18n.t('members.you', { name: member.displayName }) : member.displayName;
    return { name, badge: { title: role, kind: ROLE_BADGES[member.role] } };
  }
  if (member.guest) {
    return {
      name: member.label || i18n.t('guests.link.unlabelled'),
      detail: i18n.t('guests.link.detail'),
      badge: { title: i18n.t('guests.link.badge'), kind: 'neutral' },
    };
  }
  return {
    name: member.label || i18n.t('members.invite.unlabelled'),
    detail: `${role} · ${expiryText(member)}`,
    badge: hasExpired(member)
      ? { title: i18n.t('members.invite.expired'), kind: 'danger' }
      : { title: i18n.t('members.invite.pending'), kind: 'softBrown' },
  };
}

/** A member, an invite or a guest link. The owner can press one to manage it. */
export function MemberRow({ member, isSelf, onPress }) {
  const { name, detail, badge } = describe(member, isSelf);
  const content = (
    <Row style={{ minHeight: 52, gap: 12 }}>
      {member.state === 'active' ? (
        <Avatar name={member.displayName} size={44} />
      ) : (
        <IconTile icon={member.guest ? Link : Mail} tone="brown" size={44} />
      )}
      <Stack grow gap="none">
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <Badge {...badge} />
        </Row>
        {detail && <Text variant="meta">{detail}</Text>}
      </Stack>
      {onPress && <Icon glyph={ChevronRight} size={18} tone="muted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={[name, badge.title, detail].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}
