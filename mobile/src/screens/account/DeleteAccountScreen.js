import { accountDeletion } from '../../../../domain/schemas/community.js';
import { deleteAccount, useDeletionLosses } from '../../api/account';
import { Button, Card, IconTile, ListRow, Loaded, Notice, Page, Text, TextField } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { Images, Luggage, Trash2, UserRound } from '../../theme/icons';
import { SharedTrip } from './SharedTrip';

const Loss = ({ icon, ...row }) => <ListRow start={<IconTile icon={icon} tone="brown" />} {...row} />;

const Losses = ({ tripCount, publishedCount, sharedTrips, onChanged }) => {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text variant="heading">{t('community.deletion.goes')}</Text>
        {tripCount > 0 && (
          <Loss
            icon={Luggage}
            title={t('community.deletion.trips', { count: tripCount })}
            detail={publishedCount > 0 && t('community.deletion.published', { count: publishedCount })}
          />
        )}
        <Loss icon={Images} title={t('community.deletion.photos')} detail={t('community.deletion.photosDetail')} />
        <Loss icon={UserRound} title={t('community.deletion.rest')} detail={t('community.deletion.restDetail')} />
      </Card>
      {sharedTrips.length > 0 && (
        <Card>
          <Text variant="heading">{t('community.deletion.shared')}</Text>
          <Text variant="meta">{t('guests.handOver.instead')}</Text>
          {sharedTrips.map((trip) => (
            <SharedTrip key={trip.id} trip={trip} onChanged={onChanged} />
          ))}
        </Card>
      )}
      <Text variant="meta">{t('community.deletion.stays')}</Text>
    </>
  );
};

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const losses = useDeletionLosses();
  const form = useForm({ schema: accountDeletion, initial: { password: '' }, onSubmit: deleteAccount });
  return (
    <Page title={t('community.deletion.title')}>
      <Loaded query={losses}>
        {(data) => (
          <>
            <Losses {...data} onChanged={losses.refetch} />
            <TextField
              label={t('community.deletion.password')}
              hint={t('community.deletion.warning')}
              secureTextEntry
              autoComplete="current-password"
              {...form.field('password')}
            />
            <Notice tone="danger" message={form.problem} />
            <Button
              kind="danger"
              icon={Trash2}
              title={t('community.deletion.submit')}
              busy={form.busy}
              onPress={form.submit}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
