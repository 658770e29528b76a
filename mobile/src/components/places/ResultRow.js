import { useTranslation } from '../../i18n';
import { distanceText } from '../../i18n/format';
import {
  Building2,
  Castle,
  FerrisWheel,
  Footprints,
  Landmark,
  Mountain,
  Palette,
  PawPrint,
  Plane,
  Store,
  TrainFront,
  Trees,
  Umbrella,
} from '../../theme/icons';
import { ListRow } from '../ui/ListRow';
import { PlaceRow } from './PlaceRow';

const ICONS = {
  airport: Plane,
  beach: Umbrella,
  castle: Castle,
  district: Building2,
  entertainment: FerrisWheel,
  market: Store,
  museum: Palette,
  nature: Mountain,
  park: Trees,
  square: Footprints,
  station: TrainFront,
  street: Footprints,
  viewpoint: Mountain,
  zoo: PawPrint,
};

// A line must not break between a number and its unit.
export const keepingUnits = (text) => text.replace(/(\d) /g, '$1\u00a0');

/** A sight, station or airport, with the name that its signs show. `note` ends the line of details. */
export function SightRow({ sight, note, ...row }) {
  const { t } = useTranslation();
  const details = [
    sight.code ?? sight.localName,
    t(`search.categories.${sight.category}`),
    Number.isFinite(sight.distanceM) && keepingUnits(distanceText(sight.distanceM)),
    note,
  ];
  return (
    <ListRow
      icon={ICONS[sight.category] ?? Landmark}
      title={sight.name}
      detail={details.filter(Boolean).join(' · ')}
      {...row}
    />
  );
}

/** Anything that a search finds. Other props are ListRow's. */
export const ResultRow = ({ result, ...row }) =>
  result.code || result.visitMin !== undefined ? (
    <SightRow sight={result} note={result.address} {...row} />
  ) : (
    <PlaceRow
      place={{ ...result.place, ...result }}
      claim={result.place ?? null}
      showsAddress={result.kind && true}
      {...row}
    />
  );
