import { memo } from 'react';
import { claimOf } from '../../../../domain/places/claims.js';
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

export const sourceLabel = ({ source, sourceName }) => sourceName ?? i18n.t(`common.gluten.source.${source}`);

function badgeWithoutClaim(place) {
  if (place.removed) return { kind: 'neutral', icon: CircleOff, title: i18n.t('explore.takenDown.removed') };
  if (place.hidden) return { kind: 'warning', icon: Flag, title: i18n.t('common.gluten.underReview') };
  return LOOKS[place.gfLevel] ? null : { kind: 'neutral', title: i18n.t('common.gluten.unknown') };
}

/** A place's gluten claim. It never appears without its source and date, which go below any `children`. */
export const GlutenLevel = memo(function GlutenLevel({ place, children }) {
  const { t } = useTranslation();
  const withoutClaim = badgeWithoutClaim(place);
  if (withoutClaim)
    return (
      <>
        <Badge {...withoutClaim} />
        {children}
      </>
    );

  const {
    gfSources: [deciding],
    gfDisputed,
  } = claimOf(place);
  const origin = (
    <Text variant="meta" style={{ fontSize: 12 }}>
      {t('common.gluten.claim', { source: sourceLabel(deciding), date: dateText(deciding.date, 'shortMonth') })}
    </Text>
  );
  const doubt = (gfDisputed && 'disputed') || (place.unconfirmed && 'unconfirmed');
  return (
    <>
      <Row wrap style={{ rowGap: 2 }}>
        <Badge {...LOOKS[place.gfLevel]} title={t(`common.gluten.${place.gfLevel}`)} />
        {!children && origin}
        {doubt ? <Badge kind="warning" title={t(`explore.claim.${doubt}`)} /> : null}
      </Row>
      {children}
      {children && origin}
    </>
  );
});
