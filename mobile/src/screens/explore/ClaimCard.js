import { useNavigation } from '@react-navigation/native';
import { claimOf } from '../../../../domain/places/claims.js';
import { hasGlutenClaim } from '../../../../domain/places/places.js';
import { Card, Icon, ListRow, Meta, Notice, SafetyNotice, Stack, Text } from '../../components';
import { GlutenLevel, sourceLabel } from '../../components/places/GlutenLevel';
import { i18n, useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { CalendarCheck, ChevronRight, CircleOff, Database, Flag, UserRound } from '../../theme/icons';

function checkText({ gfCheckedOn, checkedOn }) {
  if (gfCheckedOn) return i18n.t('explore.claim.checked', { date: fullDate(gfCheckedOn) });
  return checkedOn
    ? i18n.t('explore.claim.placeChecked', { date: fullDate(checkedOn) })
    : i18n.t('explore.claim.neverChecked');
}

const noteText = ({ gfNote }) =>
  gfNote ? <Text tone="muted">{i18n.t('explore.claim.note', { note: gfNote })}</Text> : null;

function OnlySource({ place }) {
  const { t } = useTranslation();
  return (
    <>
      {!place.hidden && noteText(place)}
      <Stack gap="xs">
        <Meta icon={Database}>
          {t(`explore.claim.source.${place.source}`, { name: place.sourceName, date: fullDate(place.sourceDate) })}
        </Meta>
        {place.source === 'osm' && hasGlutenClaim(place) && <Meta icon={CalendarCheck}>{checkText(place)}</Meta>}
      </Stack>
    </>
  );
}

/** Another traveller's submission links to its own page, where it can be reported, or corrected by its author. */
function SourceRow({ claim, placeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubmission = claim.source === 'community';
  const opens = isSubmission && claim.placeId !== placeId;
  return (
    <ListRow
      icon={isSubmission ? UserRound : Database}
      title={t(`explore.submit.levels.${claim.gfLevel}`)}
      detail={t('common.gluten.claim', { source: sourceLabel(claim), date: fullDate(claim.date) })}
      end={opens && <Icon glyph={ChevronRight} size={18} tone="muted" />}
      onPress={opens ? () => navigation.push('Place', { placeId: claim.placeId }) : undefined}
    >
      {noteText(claim)}
    </ListRow>
  );
}

function Explanation({ place }) {
  const { t } = useTranslation();
  if (place.removed) return <Notice icon={CircleOff} message={t('explore.claim.removed')} />;
  if (place.hidden) return <Notice tone="warning" icon={Flag} message={t('explore.claim.underReview')} />;
  return (
    <>
      <Text>{t(`explore.claim.${place.gfLevel}`)}</Text>
      {place.gfDisputed && <Text tone="muted">{t('explore.claim.whyDisputed')}</Text>}
      {place.unconfirmed && <Text tone="muted">{t('explore.claim.whyUnconfirmed')}</Text>}
    </>
  );
}

/** What is claimed about gluten, who claims it and since when. A hidden place shows no claim. */
export function ClaimCard({ place, children }) {
  const { gfSources } = claimOf(place);
  const hasOtherSources = gfSources.some(({ placeId }) => placeId !== place.id);
  return (
    <Card>
      <GlutenLevel place={place} />
      <Explanation place={place} />
      {hasOtherSources ? (
        gfSources.map((claim) => <SourceRow key={claim.placeId} claim={claim} placeId={place.id} />)
      ) : (
        <OnlySource place={place} />
      )}
      {children}
      <SafetyNotice />
    </Card>
  );
}
