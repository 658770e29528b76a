import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { pointText } from '../../../../domain/geo/points.js';
import { useTranslation } from '../../i18n';
import { legText } from '../../i18n/format';
import { space, TARGET } from '../../theme';
import { MoveDown, Navigation } from '../../theme/icons';
import { DriveFood } from '../meals/DriveFood';
import { Icon } from '../ui/Icon';
import { Meta } from '../ui/Meta';
import { Touchable } from '../ui/Touchable';
import { DirectionsSheet, MODE_ICONS } from './Directions';

// Every edit creates new leg objects for the whole trip, so legs are compared by content.
const contentOf = ({ caption, leg: { id, dayId, from, to, mode, drive, walk, pending } }) => [
  ...[id, dayId, caption, mode, drive, walk, pending],
  ...[from, to].flatMap((end) => [end.title, pointText(end)]),
];

/** The way to the next stop. A tap offers directions. */
export const LegRow = memo(
  function LegRow({ leg, caption }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const text = [caption, legText(leg)].filter(Boolean).join(' · ');
    const line = <Meta icon={leg.available ? MODE_ICONS[leg.mode] : MoveDown}>{text}</Meta>;
    if (leg.straightLineM === 0) return <View style={styles.leg}>{line}</View>;
    return (
      <>
        <Touchable label={t('travel.directions.ofLeg', { leg: text })} onPress={() => setOpen(true)} style={styles.leg}>
          {line}
          <Icon glyph={Navigation} size={14} tone="action" />
        </Touchable>
        <DriveFood leg={leg} />
        {isOpen && <DirectionsSheet legs={[leg]} onClose={() => setOpen(false)} />}
      </>
    );
  },
  (before, after) => shallow(contentOf(before), contentOf(after)),
);

const styles = StyleSheet.create({
  // It reaches into the gap under the card above, so that a thumb-sized target adds little height.
  leg: {
    minHeight: TARGET,
    marginTop: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: 29,
    paddingRight: space.md,
  },
});
