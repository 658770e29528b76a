import { useTranslation } from '../../i18n';
import { distanceText } from '../../i18n/format';
import { StopMarker } from '../trips/StopMarker';
import { ListRow } from '../ui/ListRow';
import { GlutenLevel } from './GlutenLevel';

/** A place, or with `claim={null}` a search result that has no gluten claim. Other props are ListRow's. */
export function PlaceRow({ place, claim = place, children, ...row }) {
  const { t } = useTranslation();
  const type = place.type ?? 'other';
  const details = [
    Number.isFinite(place.distanceM) && distanceText(place.distanceM),
    place.address || t(`common.stopTypes.${type}`),
  ];
  return (
    <ListRow
      start={<StopMarker type={type} />}
      title={place.name}
      detail={details.filter(Boolean).join(' · ')}
      {...row}
    >
      {claim && <GlutenLevel place={claim} />}
      {children}
    </ListRow>
  );
}
