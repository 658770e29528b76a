import { FOOD_KINDS } from '../../../../domain/places/foodKinds.js';
import { foldText } from '../../../../domain/text.js';
import { Card, ListRow } from '../../components';
import { iconOfKind, kindName } from '../../components/places/foodKind';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Search, Utensils } from '../../theme/icons';

const MOST_KINDS = 2;

/** What a search is called. A kind of food is searched for by its code, so that it is found in any language. */
export const searchName = (q) => (FOOD_KINDS.includes(q) ? kindName(q) : q);

export const kindNamed = (text) => FOOD_KINDS.find((kind) => foldText(kindName(kind)) === foldText(text));

/** Offers to search the area for what is typed, and for the kinds of food whose names begin with it. */
export function FoodSuggestions({ text, onSearch }) {
  const { t } = useTranslation();
  const typed = foldText(text);
  const kinds = FOOD_KINDS.filter((kind) => typed.length > 1 && foldText(kindName(kind)).startsWith(typed));
  return (
    <Card style={{ gap: 0, paddingVertical: space.sm }}>
      {!kindNamed(text) && (
        <ListRow icon={Search} title={t('eatNow.search.forText', { text })} onPress={() => onSearch(text)} />
      )}
      {kinds.slice(0, MOST_KINDS).map((kind) => (
        <ListRow
          key={kind}
          icon={iconOfKind(kind) ?? Utensils}
          title={kindName(kind)}
          detail={t('eatNow.search.kind')}
          onPress={() => onSearch(kind)}
        />
      ))}
    </Card>
  );
}
