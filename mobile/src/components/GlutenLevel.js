import { memo } from 'react';
import Flag from 'lucide-react-native/icons/flag';
import Leaf from 'lucide-react-native/icons/leaf';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { formatDate } from '../../../domain/dates.js';
import { t } from '../i18n';
import { Badge } from './Badge';
import { Row } from './Layout';
import { Text } from './Text';

const LOOKS = {
  dedicated: { kind: 'green', icon: WheatOff },
  gf_menu: { kind: 'soft', icon: Leaf },
  options: { kind: 'soft', icon: Leaf },
};

/** A place's gluten claim. It never appears without its source and date. */
export const GlutenLevel = memo(function GlutenLevel({ place }) {
  if (place.hidden) return <Badge kind="warning" icon={Flag} title={t('common.gluten.underReview')} />;
  if (!LOOKS[place.gfLevel]) return <Badge kind="neutral" title={t('common.gluten.unknown')} />;
  const date = formatDate(place.gfCheckedOn ?? place.sourceDate, 'MMM YYYY');
  return (
    <Row wrap style={{ rowGap: 2 }}>
      <Badge {...LOOKS[place.gfLevel]} title={t(`common.gluten.${place.gfLevel}`)} />
      <Text variant="meta" style={{ fontSize: 12 }}>
        {t('common.gluten.claim', { source: t(`common.gluten.source.${place.source}`), date })}
      </Text>
    </Row>
  );
});
