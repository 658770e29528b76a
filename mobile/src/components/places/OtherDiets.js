import { DIETS } from '../../../../domain/places/diets.js';
import { Badge, Card, Row, Text } from '..';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';

/** The diets besides gluten-free that OpenStreetMap lists for a place, or nothing. */
export function OtherDiets({ place }) {
  const { t } = useTranslation();
  const diets = DIETS.filter((diet) => place.diets?.[diet]);
  if (diets.length === 0 || place.hidden) return null;
  return (
    <Card>
      <Text variant="kicker">{t('diners.diets.title')}</Text>
      <Row wrap>
        {diets.map((diet) => (
          <Badge key={diet} kind="softBrown" title={t(`diners.diets.${place.diets[diet]}.${diet}`)} />
        ))}
      </Row>
      <Text variant="meta">{t('diners.diets.source', { date: fullDate(place.sourceDate) })}</Text>
    </Card>
  );
}
