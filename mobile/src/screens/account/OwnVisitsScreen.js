import { SectionList, StyleSheet } from 'react-native';
import { useMarkedPlaces } from '../../api/visitReports';
import { Card, LoadFailure, Loading, Page, Placeholder, Text, useBottomClearance } from '../../components';
import { PlaceRow } from '../../components/places/PlaceRow';
import { OwnReportRow } from '../../components/visits/OwnReportRow';
import { useTranslation } from '../../i18n';
import { useOwnVisits } from '../../store/visits';
import { space } from '../../theme';
import { ClipboardPen } from '../../theme/icons';

const latestFirst = (a, b) => b.visitedOn.localeCompare(a.visitedOn);

export default function OwnVisitsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLoaded, reports, marks } = useOwnVisits();
  const marked = useMarkedPlaces();
  const paddingBottom = useBottomClearance();

  const reportRow = (report) => (
    <OwnReportRow
      report={report}
      title={report.placeName}
      onPress={() => navigation.navigate('VisitReport', { placeId: report.venueId })}
    />
  );
  const placeRow = (place) => (
    <PlaceRow place={place} onPress={() => navigation.navigate('Place', { placeId: place.id })} />
  );
  const placesMarked = (mark) => (marked.data ?? []).filter(({ id }) => marks[id] === mark);
  const sections = [
    { title: t('visits.list.reports'), data: Object.values(reports).sort(latestFirst), rowOf: reportRow },
    { title: t('visits.list.favourites'), data: placesMarked('favourite'), rowOf: placeRow },
    { title: t('visits.marks.never_again'), data: placesMarked('never_again'), rowOf: placeRow },
  ].filter(({ data }) => data.length > 0);

  const isWaiting = !isLoaded || !marked.data;
  const waiting = marked.error ? <LoadFailure error={marked.error} onRetry={marked.refetch} /> : <Loading />;
  const empty = <Placeholder icon={ClipboardPen} title={t('visits.list.none')} message={t('visits.list.hint')} />;
  return (
    <Page title={t('visits.list.title')} scroll={false}>
      <SectionList
        sections={sections}
        keyExtractor={({ venueId }) => venueId}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Text variant="kicker" style={styles.heading}>
            {section.title}
          </Text>
        )}
        renderItem={({ item, section }) => <Card style={styles.card}>{section.rowOf(item)}</Card>}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListFooterComponent={isWaiting ? waiting : sections.length === 0 && empty}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md },
  heading: { paddingVertical: space.sm },
  card: { paddingVertical: space.sm, marginBottom: space.sm },
});
