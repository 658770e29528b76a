import { hasRecentIllness, markOf, NO_VISITS, reportTotal } from '../../../../domain/places/visits.js';
import { useTraveller } from '../../api/visits';
import { useTranslation } from '../../i18n';
import { countsText } from '../../i18n/stopTexts';
import { Ban, Heart, TriangleAlert, Users } from '../../theme/icons';
import { Meta } from '../ui/Meta';

const MARK_LOOKS = { favourite: { icon: Heart, tone: 'brown' }, never_again: { icon: Ban, tone: 'danger' } };

/** For a row: what travellers reported of a place, and the user's own mark. With neither it draws nothing. */
export function VisitGist({ place }) {
  const { t } = useTranslation();
  const traveller = useTraveller();
  const visits = place.visits ?? NO_VISITS;
  const mark = markOf(place, traveller);
  const hadIllness = hasRecentIllness(place, traveller.today);
  return (
    <>
      {reportTotal(visits) > 0 && (
        <Meta icon={hadIllness ? TriangleAlert : Users} tone={hadIllness ? 'danger' : 'muted'}>
          {countsText(visits)}
        </Meta>
      )}
      {mark && <Meta {...MARK_LOOKS[mark]}>{t(`visits.marked.${mark}`)}</Meta>}
    </>
  );
}
