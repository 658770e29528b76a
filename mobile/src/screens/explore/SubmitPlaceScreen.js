import { useState } from 'react';
import { hasLocation } from '../../../../domain/geo/points.js';
import { useSubmission } from '../../api/explore';
import { LoadingPage } from '../../components';
import { useTranslation } from '../../i18n';
import { blankForm, formAtVenue, formOfPlace, formOfTruckStop } from './submission';
import { SubmissionForm } from './SubmissionForm';

/** For each route parameter that names a record: where it is read from, and the form that it opens. */
const STARTS = {
  placeId: {
    list: 'places',
    title: 'explore.submit.correctTitle',
    formOf: (place) => ({ initial: formOfPlace(place), fixedKind: place.source, correctsId: place.id }),
  },
  truckStopId: {
    list: 'truckStops',
    title: 'explore.submit.correctTitle',
    formOf: (truckStop) => ({ initial: formOfTruckStop(truckStop), fixedKind: 'truck', correctsId: truckStop.id }),
  },
  sameAs: {
    list: 'places',
    title: 'explore.submit.confirmTitle',
    formOf: (place) => ({ initial: formAtVenue(place), fixedKind: 'community' }),
  },
};

function FormFromRecord({ list, title, formOf, id }) {
  const { t } = useTranslation();
  const query = useSubmission(list, id);
  // Taken once, so that a later fetch cannot change what the form's edits are measured against.
  const [form, setForm] = useState(null);
  if (query.data && !form) setForm(formOf(query.data));
  if (form) return <SubmissionForm title={t(title)} {...form} />;
  return <LoadingPage title={t(title)} query={query} />;
}

export default function SubmitPlaceScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const named = Object.keys(STARTS).find((name) => params[name]);
  if (named) return <FormFromRecord {...STARTS[named]} id={params[named]} />;
  return <SubmissionForm title={t('explore.submit.title')} initial={blankForm(hasLocation(params) ? params : null)} />;
}
