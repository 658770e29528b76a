import { useState } from 'react';
import { can } from '../../../../domain/trips/members.js';
import { Loaded, Page, Placeholder } from '../../components';
import { useTranslation } from '../../i18n';
import { useTrip } from '../../sync';
import { Eye } from '../../theme/icons';

/**
 * Gives a form its trip, if the user may edit it. If the trip or that right is lost meanwhile,
 * the form keeps the last copy, and with it what was typed.
 */
export function WithTrip({ tripId, children }) {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const editable = query.data && can(query.data.role, 'edit') ? query.data : null;
  const [last, setLast] = useState(editable);
  if (editable && editable !== last) setLast(editable);
  if (last) return children(last);
  return (
    <Page>
      <Loaded query={query}>
        {() => <Placeholder icon={Eye} title={t('trips.viewer.title')} message={t('trips.viewer.message')} />}
      </Loaded>
    </Page>
  );
}
