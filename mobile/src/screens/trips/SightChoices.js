import { useState } from 'react';
import { distanceM } from '../../../../domain/geo/points.js';
import { useSights } from '../../api/sights';
import { Button, Card, Loaded, Meta, Placeholder, Text } from '../../components';
import { keepingUnits, SightRow } from '../../components/places/ResultRow';
import { useTranslation } from '../../i18n';
import { Landmark, Utensils } from '../../theme/icons';
import { Pinned } from './Pinned';
import { lengthText } from './stopForm/LengthField';
import { spotOf } from './venues';

const FIRST_SHOWN = 15;

const Sight = ({ sight, end }) => {
  const { t } = useTranslation();
  return (
    <SightRow
      sight={sight}
      note={t('search.sights.visit', { time: keepingUnits(lengthText(sight.visitMin)) })}
      end={end}
    >
      <Meta icon={Utensils} tone={sight.listedNearby > 0 ? 'action' : 'muted'}>
        {sight.listedNearby > 0
          ? t('search.sights.listed', { count: sight.listedNearby })
          : t('search.sights.noneListed')}
      </Meta>
    </SightRow>
  );
};

/** The best-known sights around `near`. `renderAdd(sight)` draws the button that adds one. */
export function SightChoices({ near, renderAdd }) {
  const { t } = useTranslation();
  const query = useSights(near, near.reachKm);
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Loaded query={query}>
      {(items) => {
        const sights = items.filter(({ category }) => category !== 'station');
        if (sights.length === 0)
          return (
            <Placeholder
              icon={Landmark}
              title={t('search.sights.noneTitle', { name: near.name })}
              message={t('search.sights.noneMessage')}
            />
          );
        return (
          <Card>
            <Text variant="kicker">{t('search.sights.near', { name: near.name })}</Text>
            {sights.slice(0, showsAll ? undefined : FIRST_SHOWN).map((sight) => (
              <Pinned key={`${sight.name} ${sight.lat}`} spot={spotOf(sight)}>
                <Sight sight={{ ...sight, distanceM: distanceM(near, sight) }} end={renderAdd(sight)} />
              </Pinned>
            ))}
            {!showsAll && sights.length > FIRST_SHOWN && (
              <Button small kind="soft" title={t('search.sights.more')} onPress={() => setShowsAll(true)} />
            )}
            <Text variant="meta">{t('search.sights.source')}</Text>
          </Card>
        );
      }}
    </Loaded>
  );
}
