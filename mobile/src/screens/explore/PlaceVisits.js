import { useNavigation } from '@react-navigation/native';
import { isFoodType } from '../../../../domain/places/places.js';
import { illMonthFor, QUESTIONS, reportTotal } from '../../../../domain/places/visits.js';
import { useTripHours } from '../../api/meals';
import { useVisitReports } from '../../api/visitReports';
import { useTraveller } from '../../api/visits';
import { Button, Card, Icon, Loading, Meta, Notice, RoundButton, Row, Stack, Text } from '../../components';
import { MarkPills } from '../../components/visits/MarkPills';
import { OwnReportRow } from '../../components/visits/OwnReportRow';
import { venueOfPlace } from '../../components/visits/venues';
import { useTranslation } from '../../i18n';
import { countsText, illnessText, monthText } from '../../i18n/stopTexts';
import { useOwnVisits } from '../../store/visits';
import { themedStyles } from '../../theme';
import { Check, CircleOff, Flag, TriangleAlert, Utensils, WifiOff, X } from '../../theme/icons';

const OUTCOME_LOOKS = {
  fine: { glyph: Utensils, tone: 'action' },
  ill: { glyph: TriangleAlert, tone: 'danger' },
  did_not_eat: { glyph: CircleOff, tone: 'brown' },
};

function Answers({ answers }) {
  const { t } = useTranslation();
  return QUESTIONS.filter((question) => answers[question].yes + answers[question].no > 0).map((question) => (
    <Row key={question} wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
      <Text>{t(`visits.topics.${question}`)}</Text>
      <Text variant="label" tone={answers[question].no > 0 ? 'warning' : 'text'}>
        {t('visits.yesAndNo', answers[question])}
      </Text>
    </Row>
  ));
}

function Report({ report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const look = OUTCOME_LOOKS[report.outcome];
  const month = monthText(report.month);
  return (
    <Stack gap="xs" style={styles.report} testID="visit-report">
      <Row style={styles.heading}>
        <Icon {...look} size={18} />
        <Stack grow gap="none">
          <Text variant="strong" tone={look.tone}>
            {t(`visits.outcomes.${report.outcome}`)}
          </Text>
          <Text variant="meta">{report.isOwn ? t('visits.yoursIn', { month }) : month}</Text>
        </Stack>
        {!report.isOwn && (
          <RoundButton
            kind="quiet"
            icon={Flag}
            label={t('moderation.report.title.visit_report')}
            onPress={() => navigation.navigate('Report', { targetType: 'visit_report', targetId: report.id })}
          />
        )}
      </Row>
      {report.comment ? <Text>{report.comment}</Text> : null}
      <Row wrap style={{ rowGap: 0 }}>
        {QUESTIONS.filter((question) => report[question] !== null).map((question) => (
          <Meta key={question} icon={report[question] ? Check : X}>
            {t(`visits.${report[question] ? 'topics' : 'lacking'}.${question}`)}
          </Meta>
        ))}
      </Row>
    </Stack>
  );
}

function Reports({ query }) {
  const { t } = useTranslation();
  if (!query.data) return query.error ? <Meta icon={WifiOff}>{t('visits.notLoaded')}</Meta> : <Loading />;
  const { answers, reports } = query.data;
  if (reports.length === 0) return <Text tone="muted">{t('visits.none')}</Text>;
  return (
    <>
      <Answers answers={answers} />
      {reports.map((report) => (
        <Report key={report.id} report={report} />
      ))}
      {query.hasNextPage && (
        <Button
          small
          kind="soft"
          title={t('visits.more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <Text variant="meta">{t('visits.caution')}</Text>
    </>
  );
}

export function IllnessNotice({ place, tripId }) {
  const traveller = useTraveller();
  // A trip's copy of a place has no counts, so with no signal it is the trip's guide that tells of an illness.
  const keptMonth = useTripHours(tripId)?.illMonths?.[place.id];
  const month = illMonthFor(place, traveller) ?? (!place.visits && keptMonth);
  return <Notice tone="danger" icon={TriangleAlert} message={month && illnessText(month)} />;
}

function VisitsCard({ place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useVisitReports(place.id);
  const own = useOwnVisits(({ reports }) => reports[venueOfPlace(place).venueId]);
  const visits = query.data?.visits ?? place.visits;
  return (
    <Card>
      <Text variant="heading">{t('visits.title')}</Text>
      {visits && reportTotal(visits) > 0 && <Text variant="strong">{countsText(visits)}</Text>}
      <Reports query={query} />
      <Stack gap="xs" style={styles.report}>
        <OwnReportRow report={own} onPress={() => navigation.navigate('VisitReport', { placeId: place.id })} />
        <MarkPills place={place} />
      </Stack>
    </Card>
  );
}

/** What travellers reported of a public place that has food, with the user's own report and mark. */
export function PlaceVisits({ place }) {
  const hasFood = isFoodType(place.type) || place.gfLevel !== 'unknown' || Boolean(place.visits?.latestMonth);
  return hasFood && place.source !== 'user' && <VisitsCard place={place} />;
}

const useStyles = themedStyles(({ colors }) => ({
  report: { borderTopWidth: 1, borderTopColor: colors.line, paddingTop: 8 },
  heading: { gap: 10 },
}));
