import { useQuietHours } from '../../api/alerts';
import { Card, Loaded, Notice, Row, SwitchRow, TimeField } from '../../components';
import { useTranslation } from '../../i18n';
import { Moon } from '../../theme/icons';

const NIGHT = { start: '22:00', end: '08:00' };

export function QuietHours() {
  const { t } = useTranslation();
  const { query, save } = useQuietHours();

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
