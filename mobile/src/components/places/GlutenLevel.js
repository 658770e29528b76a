import { memo } from 'react';
import { createClaimTexts } from '../../../../domain/i18n/claimTexts.js';
import { i18n, useTranslation } from '../../i18n';
import { dateText } from '../../i18n/format';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CircleOff, Flag, Leaf, WheatOff } from '../../theme/icons';

const LOOKS = {
  dedicated: { kind: 'green', icon: WheatOff },
  gf_menu: { kind: 'soft', icon: Leaf },
  options: { kind: 'soft', icon: Leaf },
};

export const { sourceLabel, claimTexts } = createClaimTexts({ t: (key, values) => i18n.t(key, values), dateText });

function lookOf(place) {
  if (place.removed) return { kind: 'neutral', icon: CircleOff };
  if (place.hidden) return { kind: 'warning', icon: Flag };
  return LOOKS[place.gfLevel] ?? { kind: 'neutral' };
}

/** A place's gluten claim. It never appears without its source and date, which go below any `children`. */
export const GlutenLevel = memo(function GlutenLevel({ place, children }) {
  // Draws it again when the language changes.
  useTranslation();
  const { level, origin, doubt } = claimTexts(place);
  const badge = <Badge {...lookOf(place)} title={level} />;
  if (!origin)
    return (
      <>
        {badge}
        {children}
      </>
    );

  const originLine = (
    <Text variant="meta" style={{ fontSize: 12 }}>
      {origin}
    </Text>
  );
  return (
    <>
      <Row wrap style={{ rowGap: 2 }}>
        {badge}
        {!children && originLine}
        {doubt ? <Badge kind="warning" title={doubt} /> : null}
      </Row>
      {children}
      {children && originLine}
    </>
  );
});
