import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Database from 'lucide-react-native/icons/database';
import Flag from 'lucide-react-native/icons/flag';
import { hasGlutenListing } from '../../../../domain/places.js';
import { Card, GlutenLevel, Meta, Notice, SafetyNotice, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { fullDate } from '../../i18n/format';

function checkText({ gfCheckedOn, checkedOn }) {
  if (gfCheckedOn) return t('explore.claim.checked', { date: fullDate(gfCheckedOn) });
  return checkedOn ? t('explore.claim.placeChecked', { date: fullDate(checkedOn) }) : t('explore.claim.neverChecked');
}

/** What is claimed about gluten, who claims it and since when. A place under review shows no claim. */
export function ClaimCard({ place }) {
  const { gfLevel, gfNote, source, sourceDate, hidden } = place;
  return (
    <Card>
      <GlutenLevel place={place} />
      {hidden ? (
        <Notice tone="warning" icon={Flag} message={t('explore.claim.underReview')} />
      ) : (
        <Text>{t(`explore.claim.${gfLevel}`)}</Text>
      )}
      {gfNote && !hidden ? <Text tone="muted">{t('explore.claim.note', { note: gfNote })}</Text> : null}
      <Stack gap="xs">
        <Meta icon={Database}>{t(`explore.claim.source.${source}`, { date: fullDate(sourceDate) })}</Meta>
        {source === 'osm' && hasGlutenListing(place) && <Meta icon={CalendarCheck}>{checkText(place)}</Meta>}
      </Stack>
      <SafetyNotice />
    </Card>
  );
}
