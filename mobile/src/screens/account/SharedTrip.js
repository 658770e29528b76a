import { useMutation } from '@tanstack/react-query';
import { Button, IconTile, ListRow, Notice, Row, Stack } from '../../components';
import { askToHandOver } from '../../components/trips/askToHandOver';
import { useTranslation } from '../../i18n';
import { Users } from '../../theme/icons';

/** A trip that would go with the account, and the members who could take it over. */
export function SharedTrip({ trip, onChanged }) {
  const { t } = useTranslation();
  const handOver = useMutation({ mutationFn: (member) => askToHandOver(trip, member), onSettled: () => onChanged() });
  return (
    <Stack gap="xs">
      <ListRow
        start={<IconTile icon={Users} tone="brown" />}
        title={trip.title}
        detail={t('community.deletion.members', { count: trip.otherMembers })}
      />
      <Row wrap gap="xs">
        {trip.members.map((member) => (
          <Button
            key={member.id}
            small
            kind="soft"
            title={t('guests.handOver.to', { name: member.displayName })}
            disabled={handOver.isPending}
            onPress={() => handOver.mutate(member)}
          />
        ))}
      </Row>
      <Notice tone="danger" message={handOver.error?.message} />
    </Stack>
  );
}
