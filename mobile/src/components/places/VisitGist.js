import { hasRecentIllness, illMonthFor, markOf, NO_VISITS, reportTotal } from '../../../../domain/places/visits.js';
import { useTraveller } from '../../api/visits';
import { useTranslation } from '../../i18n';
import { countsText, illnessText } from '../../i18n/stopTexts';
import { useOwnVisits } from '../../store/visits';
import { Ban, Heart, TriangleAlert, Users } from '../../theme/icons';
import { Meta } from '../ui/Meta';

const ILL_LOOK = { icon: TriangleAlert, tone: 'danger' };
const MARK_LOOKS = { favourite: { icon: Heart, tone: 'brown' }, never_again: { icon: Ban, tone: 'danger' } };

/** What travellers reported of a place. */
export function VisitCounts({ place }) {
  const traveller = useTraveller();
  const visits = place.visits ?? NO_VISITS;
  const isCounted = hasRecentIllness(place, traveller.today);
  const ownMonth = !isCounted && illMonthFor(place, traveller);
  return (
    <>
      {reportTotal(visits) > 0 && <Meta {...(isCounted ? ILL_LOOK : { icon: Users })}>{countsText(visits)}</Meta>}
      {ownMonth && <Meta {...ILL_LOOK}>{illnessText(ownMonth)}</Meta>}
    </>
  );
}

/** The user's private mark on a place. */
export function OwnMark({ place }) {
  const { t } = useTranslation();
  const mark = useOwnVisits((own) => markOf(place, own));
  return mark && <Meta {...MARK_LOOKS[mark]}>{t(`visits.marked.${mark}`)}</Meta>;
}

/** For a row: what travellers reported of a place, and the user's own mark. With neither it draws nothing. */
export const VisitGist = ({ place }) => (
  <>
    <VisitCounts place={place} />
    <OwnMark place={place} />
  </>
);
