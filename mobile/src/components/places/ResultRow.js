import Building2 from 'lucide-react-native/icons/building-2';
import Castle from 'lucide-react-native/icons/castle';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { t } from '../../i18n';
import { distanceText } from '../../i18n/format';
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
    <PlaceRow place={result} listing={result.place ?? null} {...row} />
  );
