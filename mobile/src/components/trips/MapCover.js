import { memo } from 'react';
import { pointsOfPins } from '../../../../domain/geo/routePins.js';
import { StaticMap } from '../../map/StaticMap';

// A card's badges lie over the top of its cover.
const BADGE_ROOM = 26;

/** A card's cover: the trip's `pins` on their map, or with none the country around `lat` and `lng`. */
export const MapCover = memo(function MapCover({ pins, lat, lng }) {
  return <StaticMap points={pointsOfPins(pins)} centre={{ lat, lng }} clearTop={BADGE_ROOM} />;
});
