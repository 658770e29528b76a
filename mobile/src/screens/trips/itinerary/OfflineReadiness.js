import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { deviceDate } from '../../../../../domain/dates.js';
import { keepsMapOn } from '../../../../../domain/geo/offlineTiles.js';
import { Meta } from '../../../components/ui/Meta';
import { t } from '../../../i18n';
import { useOfflineMaps } from '../../../store/offlineMaps';

const UNREADY = {
  saving: { icon: CloudDownload },
  waiting: { icon: CloudOff, tone: 'warning' },
  full: { icon: CloudOff, tone: 'warning' },
};
const READY = { icon: CloudCheck, tone: 'action' };

export function OfflineReadiness({ trip }) {
  const status = useOfflineMaps((maps) => maps[trip.id]);
  if (!keepsMapOn(deviceDate(new Date()), trip)) return null;

  const { state, percent } = status ?? { state: 'saving' };
  return (
    <Meta {...(UNREADY[state] ?? READY)}>
      {t(status ? `map.offline.${state}` : 'map.offline.checking', { percent })}
    </Meta>
  );
}
