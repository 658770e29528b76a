import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Touchable } from '..';
import { useTranslation } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';
import { CircleAlert, CloudCheck, CloudUpload, Smartphone } from '../../theme/icons';
import { PhotoImage } from './PhotoImage';

export const BACKUP_ICONS = { local: Smartphone, uploading: CloudUpload, backed_up: CloudCheck, failed: CircleAlert };

/** With `chosenIds` the photos are checkboxes, numbered in that order. Otherwise each shows its backup state. */
export function PhotoGrid({ photos, chosenIds, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const name = t('media.photos.of', {
          number: index + 1,
          title: photo.stop?.title ?? t('media.photos.removedStop'),
        });
        const position = chosenIds?.indexOf(photo.id) + 1;
        const control = chosenIds
          ? { role: 'checkbox', label: name, 'aria-checked': position > 0 }
          : { label: `${name}, ${t(`media.backup.${photo.backupState}`)}` };
        return (
          <Touchable key={photo.id} {...control} onPress={() => onPress(photo)} style={styles.cell}>
            <View style={[styles.tile, position > 0 && styles.chosen]}>
              <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
              {position > 0 && <Badge kind="green" title={String(position)} style={styles.corner} />}
              {!chosenIds && (
                <View style={[styles.corner, styles.state]}>
                  <Icon
                    glyph={BACKUP_ICONS[photo.backupState]}
                    size={15}
                    tone={photo.backupState === 'failed' ? 'danger' : 'action'}
                  />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: { aspectRatio: 1, borderRadius: radius.tile, overflow: 'hidden', backgroundColor: colors.line },
  chosen: { borderWidth: 3, borderColor: colors.action },
  corner: { position: 'absolute', right: 6, bottom: 6 },
  state: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.card },
}));
