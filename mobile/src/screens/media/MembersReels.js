import { Fragment, useState } from 'react';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTranslation } from '../../i18n';
import { Clapperboard } from '../../theme/icons';
import { ReelPlayer } from './ReelPlayer';

/** The newest finished reel of each of the trip's other members. `reels` is newest first. */
export function MembersReels({ trip, reels }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const rows = trip.members.flatMap(({ userId, displayName }) => {
    const reel = reels.find(({ ownerId, state }) => ownerId === userId && state === 'ready');
    return reel ? [{ reel, name: displayName }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card>
      <Text variant="heading">{t('media.reel.byOthers')}</Text>
      {rows.map(({ reel, name }) => (
        <Fragment key={reel.id}>
          <ListRow
            icon={Clapperboard}
            title={t('media.reel.by', { name })}
            detail={t('media.reel.photoCount', { count: reel.photoIds.length })}
            onPress={() => setOpenId(reel.id === openId ? null : reel.id)}
          />
          {reel.id === openId && <ReelPlayer reel={reel} title={trip.title} label={t('media.reel.by', { name })} />}
        </Fragment>
      ))}
    </Card>
  );
}
