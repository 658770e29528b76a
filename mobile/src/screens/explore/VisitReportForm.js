import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { OUTCOMES, QUESTIONS } from '../../../../domain/places/visits.js';
import { newPlaceInput } from '../../../../domain/schemas/places.js';
import { visitReportOn } from '../../../../domain/schemas/visits.js';
import {
  Button,
  Card,
  confirm,
  DateField,
  Labelled,
  Notice,
  Page,
  PillChoice,
  Row,
  SwitchRow,
  Text,
  TextField,
  toast,
  toastError,
} from '../../components';
import { MARK_ICONS } from '../../components/visits/MarkPills';
import { ReportStatus } from '../../components/visits/OwnReportRow';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n, useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { markVenue, reportVisit } from '../../offline/ownVisits';
import { useOffline } from '../../store/connection';
import { useOwnVisits } from '../../store/visits';
import { Eye, Trash } from '../../theme/icons';

const ANSWERS = { yes: true, no: false, unsure: null };
const MARK_AFTER = { fine: 'favourite', ill: 'never_again', did_not_eat: 'never_again' };

function schemaFor(newPlace) {
  const schema = visitReportOn(deviceDate(new Date()));
  return newPlace ? schema.extend({ name: newPlaceInput.shape.name }) : schema;
}

const initialValues = ({ report, date, newPlace }) => ({
  name: newPlace?.name ?? '',
  visitedOn: report?.visitedOn ?? date,
  outcome: report?.outcome ?? null,
  ...Object.fromEntries(QUESTIONS.map((question) => [question, report?.[question] ?? null])),
  comment: report?.comment ?? '',
  mark: null,
});

const Choice = ({ label, error, ...choice }) => (
  <Labelled label={label} error={error} style={{ gap: 0 }}>
    <PillChoice wrap label={label} {...choice} />
  </Labelled>
);

const askToDelete = () =>
  confirm({
    title: i18n.t('visits.form.deleteQuestion'),
    message: i18n.t('visits.form.deleteDetail'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });

/** `report` is the user's earlier one. With `newPlace`, saving also submits the venue. */
export function VisitReportForm(start) {
  const { venue, report, newPlace } = start;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const marked = useOwnVisits(({ marks }) => marks[venue.venueId]);
  const [isDeleting, setDeleting] = useState(false);
  const form = useForm({
    schema: schemaFor(newPlace),
    initial: initialValues(start),
    async onSubmit({ name, ...fields }, { mark }) {
      await reportVisit({ ...venue, placeName: name ?? venue.placeName }, fields, newPlace && { ...newPlace, name });
      if (mark === MARK_AFTER[fields.outcome]) await markVenue(venue, mark);
      toast(t(offline ? 'visits.form.savedOffline' : 'visits.form.saved'));
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.dirty && !form.busy && !isDeleting);

  async function remove() {
    if (!(await askToDelete())) return;
    setDeleting(true);
    await reportVisit(venue, null);
    toast(t('visits.form.deleted'));
    leaveScreen(navigation);
  }

  const mark = !newPlace && MARK_AFTER[form.values.outcome];
  const saveTitle = t(newPlace ? 'visits.form.submitAndSave' : 'visits.form.save');
  const footer = (
    <>
      <Notice tone="danger" message={form.summary} />
      <Row>
        {!report && <Button kind="quiet" title={t('visits.form.skip')} onPress={() => leaveScreen(navigation)} />}
        <Button title={saveTitle} busy={form.busy} onPress={form.submit} style={{ flex: 1 }} />
      </Row>
    </>
  );
  return (
    <Page kicker={t('visits.form.title')} title={venue.placeName} footer={!report?.hidden && footer}>
      <Notice icon={Eye} message={t('visits.form.whoSees')} />
      {report && <ReportStatus report={report} />}
      <Card>
        <Choice
          label={t('visits.form.outcome')}
          options={OUTCOMES.map((value) => ({ value, title: t(`visits.outcomes.${value}`) }))}
          {...form.field('outcome')}
          error={form.errors.outcome && t('visits.form.pickOutcome')}
        />
        {mark && mark !== marked && (
          <SwitchRow
            icon={MARK_ICONS[mark]}
            title={t(`visits.marks.${mark}`)}
            detail={t(`visits.markMeans.${mark}`)}
            value={form.values.mark === mark}
            onChange={(isOn) => form.set({ mark: isOn ? mark : null })}
          />
        )}
        {QUESTIONS.map((question) => (
          <Choice
            key={question}
            label={t(`visits.form.questions.${question}`)}
            options={Object.entries(ANSWERS).map(([name, value]) => ({
              value,
              title: t(`visits.form.answers.${name}`),
            }))}
            {...form.field(question)}
          />
        ))}
      </Card>
      <TextField
        multiline
        label={t('visits.form.comment')}
        hint={t('visits.form.commentHint')}
        {...form.field('comment')}
      />
      <DateField label={t('visits.form.date')} {...form.field('visitedOn')} />
      {newPlace && (
        <Card>
          <Text variant="heading">{t('visits.form.unlisted')}</Text>
          <Text variant="meta">{t('visits.form.unlistedDetail')}</Text>
          <TextField label={t('visits.form.name')} {...form.field('name')} />
        </Card>
      )}
      {report && (
        <Button kind="danger" icon={Trash} title={t('visits.form.delete')} onPress={() => remove().catch(toastError)} />
      )}
    </Page>
  );
}
