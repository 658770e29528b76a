import { TRIP_LENGTHS, TRIP_TAGS } from '../../../../domain/community/publishing.js';
import { useCity } from '../../api/places';
import { Button, Card, CityField, Labelled, Pill, PillChoice, Row, SwitchRow } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { X } from '../../theme/icons';

/** `destination` is a place's name that was typed and not picked from the suggestions. */
export const NO_FILTERS = {
  cityId: undefined,
  destination: undefined,
  length: undefined,
  tag: undefined,
  dedicated: undefined,
};

function useCityName(cityId) {
  const { t } = useTranslation();
  const { data } = useCity(cityId);
  return cityId ? (data?.name ?? t('community.feed.thisCity')) : undefined;
}

function Choice({ label, values, titleOf, ...choice }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({ value, title: titleOf(value) }));
  return (
    <Labelled label={label}>
      <PillChoice
        wrap
        label={label}
        options={[{ value: undefined, title: t('community.feed.any') }, ...options]}
        {...choice}
      />
    </Labelled>
  );
}

const lengthTitle = (length) => i18n.t(`community.feed.lengths.${length}`);
const tagTitle = (tag) => i18n.t(`community.tags.${tag}`);

export function FilterPanel({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const cityName = useCityName(filters.cityId);
  return (
    <Card>
      <CityField
        label={t('community.feed.destination')}
        placeholder={t('community.feed.anywhere')}
        value={cityName ?? filters.destination ?? ''}
        picked={Boolean(filters.cityId)}
        maxLength={80}
        onChange={(destination) => onChange({ destination, cityId: undefined })}
        onPick={(city) => onChange({ cityId: city.id, destination: undefined })}
      />
      <SwitchRow
        title={t('community.feed.dedicated')}
        detail={t('community.feed.dedicatedDetail')}
        value={Boolean(filters.dedicated)}
        onChange={(isOn) => onChange({ dedicated: isOn || undefined })}
      />
      <Choice
        label={t('community.feed.length')}
        values={Object.keys(TRIP_LENGTHS)}
        titleOf={lengthTitle}
        value={filters.length}
        onChange={(length) => onChange({ length })}
      />
      <Choice
        label={t('community.feed.tag')}
        values={TRIP_TAGS}
        titleOf={tagTitle}
        value={filters.tag}
        onChange={(tag) => onChange({ tag })}
      />
      <Button title={t('community.feed.show')} onPress={onClose} />
    </Card>
  );
}

/** The filters that are on, each as a pill that removes it. */
export function ActiveFilters({ filters: { cityId, destination, length, tag, dedicated }, onChange }) {
  const { t } = useTranslation();
  const names = {
    cityId: useCityName(cityId),
    destination: destination?.trim(),
    dedicated: dedicated && t('community.feed.dedicated'),
    length: length && lengthTitle(length),
    tag: tag && tagTitle(tag),
  };
  const active = Object.entries(names).filter(([, name]) => name);
  if (active.length === 0) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {active.map(([filter, name]) => (
        <Pill
          key={filter}
          role="button"
          icon={X}
          title={name}
          label={t('community.feed.remove', { name })}
          onPress={() => onChange({ [filter]: undefined })}
        />
      ))}
    </Row>
  );
}
