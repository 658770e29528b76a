import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIST_LIMITS } from '../../../../../domain/lists.js';
import { readList } from '../../../api/lists';
import { Button, Card, ListRow, Notice, Page, Text, TextField } from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { i18n, useTranslation } from '../../../i18n';
import { pickFile } from '../../../services/pickFile';
import { flushQueue } from '../../../sync';
import { FileSpreadsheet, FileUp, Map, MapPinned } from '../../../theme/icons';
import { WithTrip } from '../WithTrip';
import { Review } from './Review';

const SOURCES = { saved: MapPinned, maps: Map, sheet: FileSpreadsheet };

async function chooseFile() {
  const file = await pickFile();
  if (file?.size > LIST_LIMITS.fileMb * 2 ** 20)
    throw new Error(i18n.t('lists.problems.fileTooLarge', { max: LIST_LIMITS.fileMb }));
  return file && { file };
}

/** Gives null if no file is chosen after all. */
async function rowsOf(tripId, text) {
  const list = text ? { text } : await chooseFile();
  if (!list) return null;
  // Rows are matched near the trip's cities, and the trip or one of its cities may still be waiting to be sent.
  await flushQueue(tripId);
  return readList(tripId, list);
}

function problemText(error) {
  const { reason, max, row } = error?.data ?? {};
  return reason ? i18n.t(`lists.problems.${reason}`, { max, row }) : error?.message;
}

function ListForm({ trip, text, onText, reading }) {
  const { t } = useTranslation();
  const isFile = !reading.variables;
  const isBusy = reading.isPending;
  const footer = (
    <>
      <Notice tone="danger" message={problemText(reading.error)} />
      {text.trim() ? (
        <Button title={t('lists.find')} busy={isBusy && !isFile} onPress={() => reading.mutate(text)} />
      ) : null}
      <Button
        kind={text.trim() ? 'soft' : 'primary'}
        icon={FileUp}
        title={t('lists.chooseFile')}
        busy={isBusy && isFile}
        onPress={() => reading.mutate(null)}
      />
    </>
  );
  return (
    <Page title={t('lists.title')} kicker={trip.title} footer={footer}>
      <TextField
        multiline
        autoCorrect={false}
        label={t('lists.paste.label')}
        placeholder={t('lists.paste.example')}
        hint={t('lists.paste.hint')}
        numberOfLines={7}
        value={text}
        onChange={onText}
      />
      <Text variant="kicker" style={styles.heading}>
        {t('lists.sources.heading')}
      </Text>
      <Card>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`lists.sources.${source}.title`)}
            detail={t(`lists.sources.${source}.detail`)}
            disabled={isBusy}
            onPress={() => reading.mutate(null)}
          />
        ))}
      </Card>
      <Text variant="meta">{t('lists.limits', LIST_LIMITS)}</Text>
    </Page>
  );
}

function Importer({ trip }) {
  const [text, setText] = useState('');
  const [isAdding, setAdding] = useState(false);
  const reading = useMutation({ mutationFn: (pasted) => rowsOf(trip.id, pasted) });
  useDiscardGuard(Boolean(text.trim() || reading.data) && !isAdding);
  return reading.data ? (
    <Review trip={trip} rows={reading.data} isAdding={isAdding} onAdding={setAdding} onStartAgain={reading.reset} />
  ) : (
    <ListForm trip={trip} text={text} onText={setText} reading={reading} />
  );
}

export default function IdeaImportScreen({ route }) {
  return <WithTrip tripId={route.params.tripId}>{(trip) => <Importer trip={trip} />}</WithTrip>;
}

const styles = StyleSheet.create({ heading: { marginBottom: -8 } });
