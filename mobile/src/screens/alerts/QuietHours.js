import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { api } from '../../api/client';
import { Card, Loaded, Notice, Row, SwitchRow, TimeField } from '../../components';
import { useTranslation } from '../../i18n';
import { Moon } from '../../theme/icons';

const QUIET_HOURS = ['quiet-hours'];
const NIGHT = { start: '22:00', end: '08:00' };

export function QuietHours() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = useQuery({ queryKey: QUIET_HOURS, queryFn: () => api.get('/me/quiet-hours') });
  const save = useMutation({
    mutationFn: (hours) =>
      hours
        ? api.put('/me/quiet-hours', { ...hours, timeZone: getCalendars()[0].timeZone ?? 'UTC' })
        : api.delete('/me/quiet-hours'),
    onSuccess: (hours) => client.setQueryData(QUIET_HOURS, hours),
    scope: { id: 'quiet-hours' },
  });

  function renderHours(stored) {
    const hours = save.isPending ? save.variables : stored;
    const timeField = (name) => (
      <TimeField
        label={t(`alerts.settings.quiet.${name}`)}
        value={hours[name]}
        onChange={(time) => time && save.mutate({ ...hours, [name]: time })}
        style={{ flex: 1 }}
      />
    );
    return (
      <>
        <SwitchRow
          icon={Moon}
          title={t('alerts.settings.quiet.title')}
          detail={t('alerts.settings.quiet.detail')}
          value={Boolean(hours)}
          onChange={(on) => save.mutate(on ? NIGHT : null)}
        />
        {hours && (
          <Row>
            {timeField('start')}
            {timeField('end')}
          </Row>
        )}
        <Notice tone="danger" message={save.error?.message} />
      </>
    );
  }

  return (
    <Card>
      <Loaded query={query}>{renderHours}</Loaded>
    </Card>
  );
}
