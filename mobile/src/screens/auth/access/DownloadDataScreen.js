import { useMutation } from '@tanstack/react-query';
import { downloadAccount } from '../../../api/accountAccess';
import { Button, Card, ListRow, Notice, Page, Text } from '../../../components';
import { usePhoneOnlyPhotoCount } from '../../../components/photos/phoneOnlyPhotos';
import { useTranslation } from '../../../i18n';
import { flushQueue } from '../../../sync';
import { Bookmark, CloudDownload, Images, Lock, Luggage, UserRound } from '../../../theme/icons';

const PARTS = { trips: Luggage, photos: Images, places: Bookmark, profile: UserRound };

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const phoneOnly = usePhoneOnlyPhotoCount();
  const download = useMutation({
    async mutationFn() {
      // An edit that cannot be sent must not keep someone from the rest of their data.
      const allSent = await flushQueue();
      await downloadAccount();
      return { lacksEdits: !allSent };
    },
  });
  return (
    <Page
      title={t('account.links.DownloadData')}
      footer={
        <>
          <Notice tone="danger" message={download.error?.message} />
          <Notice tone="warning" message={download.data?.lacksEdits && t('account.export.lacksEdits')} />
          <Button
            icon={CloudDownload}
            title={t('account.export.start')}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        </>
      }
    >
      <Text tone="muted">{t('account.export.about')}</Text>
      <Card>
        {Object.entries(PARTS).map(([part, icon]) => (
          <ListRow
            key={part}
            icon={icon}
            title={t(`account.export.parts.${part}.title`)}
            detail={t(`account.export.parts.${part}.detail`)}
          />
        ))}
      </Card>
      <Notice tone="warning" message={phoneOnly > 0 && t('account.export.phoneOnly', { count: phoneOnly })} />
      <Notice icon={Lock} message={t('account.export.private')} />
    </Page>
  );
}
