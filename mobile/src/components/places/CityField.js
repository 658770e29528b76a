import { useCitySearch } from '../../api/places';
import { useDebounced } from '../../hooks/useDebounced';
import { useTranslation } from '../../i18n';
import { cityArea } from '../../i18n/format';
import { space } from '../../theme';
import { MapPin, Search } from '../../theme/icons';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';

/**
 * Text with suggestions from the world's towns. They show until `picked` is true, below `children`, which are other
 * things that the text may mean. `onSubmit` gets the best town, if there is one. Other props are TextField's.
 */
export function CityField({ value, picked, onPick, onSubmit, allowsFreeText, hint, children, ...field }) {
  const { t } = useTranslation();
  const q = useDebounced(value.trim());
  const searching = !picked && value.trim().length > 1 && q.length > 1;
  const { data, error } = useCitySearch(q, searching);
  const cities = (searching && data?.items) || [];
  const failure = error && (error.offline ? t('common.city.offline') : error.message);
  const status =
    searching &&
    !children &&
    (failure || (data?.items.length === 0 && t(allowsFreeText ? 'common.city.keepTyped' : 'common.city.none')));

  return (
    <Stack gap="sm">
      <TextField
        icon={picked ? MapPin : Search}
        value={value}
        hint={status || hint}
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => (onSubmit ? onSubmit(cities[0]) : cities[0] && onPick(cities[0]))}
        {...field}
      />
      {children}
      {cities.length > 0 && (
        <Card style={{ gap: 0, paddingVertical: space.sm }}>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              icon={MapPin}
              title={city.name}
              detail={cityArea(city)}
              label={`${city.name}, ${cityArea(city)}`}
              onPress={() => onPick(city)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
