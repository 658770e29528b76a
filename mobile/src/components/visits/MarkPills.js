import { markOf } from '../../../../domain/places/visits.js';
import { useTraveller } from '../../api/visits';
import { useTranslation } from '../../i18n';
import { markVenue } from '../../offline/ownVisits';
import { Ban, Heart } from '../../theme/icons';
import { Pill, Row, Stack, Text, toastError } from '..';
import { venueOfPlace } from './venues';

export const MARK_ICONS = { favourite: Heart, never_again: Ban };

/** The user's private mark on a place. A tap on the chosen one removes it. */
export function MarkPills({ place }) {
  const { t } = useTranslation();
  const chosen = markOf(place, useTraveller());
  return (
    <Stack gap="none">
      <Row wrap style={{ rowGap: 0 }}>
        {Object.entries(MARK_ICONS).map(([mark, icon]) => (
          <Pill
            key={mark}
            role="checkbox"
            icon={icon}
            title={t(`visits.marks.${mark}`)}
            selected={mark === chosen}
            onPress={() => markVenue(venueOfPlace(place), mark === chosen ? null : mark).catch(toastError)}
          />
        ))}
      </Row>
      {chosen && <Text variant="meta">{t(`visits.markMeans.${chosen}`)}</Text>}
    </Stack>
  );
}
