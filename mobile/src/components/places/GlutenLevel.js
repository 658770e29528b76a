import { memo } from 'react';
import { formatDate } from '../../../../domain/dates.js';
import { claimOf } from '../../../../domain/places/claims.js';
import { i18n, useTranslation } from '../../i18n';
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

/** A place's gluten claim. It never appears without its source and date. */
export const GlutenLevel = memo(function GlutenLevel({ place }) {
  const { t } = useTranslation();
  if (place.removed) return <Badge kind="neutral" icon={CircleOff} title={t('explore.takenDown.removed')} />;
  if (place.hidden) return <Badge kind="warning" icon={Flag} title={t('common.gluten.underReview')} />;
  if (!LOOKS[place.gfLevel]) return <Badge kind="neutral" title={t('common.gluten.unknown')} />;
  const {
    gfSources: [deciding],
    gfDisputed,
  } = claimOf(place);
  const origin = t('common.gluten.claim', {
    source: sourceLabel(deciding),
    date: formatDate(deciding.date, 'MMM YYYY'),
  });
  const doubt = (gfDisputed && 'disputed') || (place.unconfirmed && 'unconfirmed');
  return (
    <Row wrap style={{ rowGap: 2 }}>
      <Badge {...LOOKS[place.gfLevel]} title={t(`common.gluten.${place.gfLevel}`)} />
      <Text variant="meta" style={{ fontSize: 12 }}>
        {origin}
      </Text>
      {doubt ? <Badge kind="warning" title={t(`explore.claim.${doubt}`)} /> : null}
    </Row>
  );
});
