import { deviceDate } from '../../../../../domain/dates.js';
import { isNeededOffline } from '../../../../../domain/trips/today.js';
import { Meta } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useOfflineMaps } from '../../../store/maps';
import { CloudCheck, CloudDownload, CloudOff } from '../../../theme/icons';

const UNREADY = {
  saving: { icon: CloudDownload },
  savingWorld: { icon: CloudDownload },
  waiting: { icon: CloudOff, tone: 'warning' },
  full: { icon: CloudOff, tone: 'warning' },
};
const READY = { icon: CloudCheck, tone: 'action' };

export function OfflineReadiness({ trip }) {
  const { t } = useTranslation();
  const status = useOfflineMaps((maps) => maps[trip.id]);
  if (!isNeededOffline(trip, deviceDate(new Date()))) return null;

  const { state, percent } = status ?? { state: 'saving' };
  return (
    <Meta {...(UNREADY[state] ?? READY)}>
      {t(status ? `map.offline.${state}` : 'map.offline.checking', { percent })}
    </Meta>
  );
}
