import { useQuery } from '@tanstack/react-query';
import { PMTiles } from 'pmtiles';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { fitFrame } from '../../../domain/geo/staticMap/frame.js';
import { drawMap, wantsSights } from '../../../domain/geo/staticMap/drawing.js';
import { loadGround } from '../../../domain/geo/staticMap/ground.js';
import { ancestorAt, WORLD_MAX_ZOOM } from '../../../domain/geo/tiles.js';
import { useSights } from '../api/sights';
import { useTranslation } from '../i18n';
import { readWorldMap } from '../services/worldMap';
import { useTileChanges } from '../store/maps';
import { useTheme } from '../theme';
import { deviceTiles } from './tileCache';

const TAGS = { circle: Circle, path: Path, rect: Rect, text: Text };
// Scrolling back to a card draws it at once. After this long, a map drawn with no signal gets its streets.
const GROUND_FRESH_MS = 5 * 60_000;

/** Reads the best tiles at hand: the server's, the device's, or the world map's. */
function tileReader() {
  const getBytes = async (offset, length) => ({ data: (await readWorldMap(offset, length)).slice().buffer });
  const world = new PMTiles({ getKey: () => 'world', getBytes });
  return async (wanted) => {
    const found = wanted.z > WORLD_MAX_ZOOM && (await deviceTiles.best(wanted));
    if (found) return found;
    const tile = ancestorAt(wanted, Math.min(wanted.z, WORLD_MAX_ZOOM));
    return { tile, bytes: new Uint8Array((await world.getZxy(tile.z, tile.x, tile.y)).data) };
  };
}

function Shape({ shape: { tag, text, ...attributes } }) {
  const Tag = TAGS[tag];
  return <Tag {...attributes}>{text}</Tag>;
}

/** Drawn in SVG, because a list cannot afford a WebView for each card, and one captures as black on Android. */
export function StaticMapDrawing({ queryKey, light, ...map }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const frame = fitFrame(map);
  const { data: ground } = useQuery({
    queryKey: [queryKey, frame, useTileChanges()],
    queryFn: () => loadGround(frame, tileReader()),
    enabled: Boolean(frame),
    staleTime: GROUND_FRESH_MS,
    structuralSharing: false,
  });
  const { data: sights } = useSights(ground && wantsSights(frame, ground) ? map.points[0] : null);
  const shapes = drawMap({ ...map, frame, ground, sights, credit: t('map.credit'), dark: dark && !light });
  return (
    <Svg width={map.width} height={map.height}>
      {shapes.map((shape, i) => (
        <Shape key={i} shape={shape} />
      ))}
    </Svg>
  );
}
