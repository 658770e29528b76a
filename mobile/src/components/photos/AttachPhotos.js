import { useMutation, useQuery } from '@tanstack/react-query';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { Button, Notice, Stack } from '..';
import { i18n, useTranslation } from '../../i18n';
import { addOwnPhoto } from '../../store/photos';
import { ImagePlus } from '../../theme/icons';

async function pickAndAttach(tripId, stopId) {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return;
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: true }).catch(
    () => Promise.reject(new Error(i18n.t('media.photos.unreadable', { count: 1 }))),
  );
  let count = 0;
  for (const asset of assets ?? []) await addOwnPhoto({ tripId, stopId, asset }).catch(() => (count += 1));
  if (count > 0) throw new Error(i18n.t('media.photos.unreadable', { count }));
}

export function AttachPhotos({ tripId, stop }) {
  const { t } = useTranslation();
  // Read again when the app returns from Settings.
  const permission = useQuery({
    queryKey: ['photo-permission'],
    queryFn: () => getMediaLibraryPermissionsAsync(),
    staleTime: 0,
  });
  const attach = useMutation({
    mutationFn: () => pickAndAttach(tripId, stop.id),
    onSettled: () => permission.refetch(),
  });
  const denied = permission.data?.status === 'denied';
  return (
    <Stack gap="sm">
      <Button
        small
        kind="soft"
        icon={ImagePlus}
        title={t('media.photos.attach')}
        label={t('media.photos.attachTo', { title: stop.title })}
        busy={attach.isPending}
        disabled={denied}
        onPress={() => attach.mutate()}
      />
      <Notice tone="danger" message={attach.error?.message} />
      <Notice message={denied && t('media.photos.denied')}>
        <Button small kind="plain" title={t('common.openSettings')} onPress={() => Linking.openSettings()} />
      </Notice>
    </Stack>
  );
}
