import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { bothTexts, TEXT_FIELDS } from '../../../../domain/trips/merging.js';
import { useTranslation } from '../../i18n';
import { Button, Notice, Row } from '..';
import { TextVersion } from './NoticeParts';

/**
 * Watches a form's texts against the record that polls keep up to date. `opened` is the record when the form opened,
 * and `current` is undefined for a new or deleted one. While `isWaiting`, saving would replace a text that the user
 * has not read. `seen` is the record as they have read it, to pass on with the edit.
 */
export function useNewerText(form, opened, current) {
  const [read, setRead] = useState({});
  const seen = { ...opened, ...read };
  // Making a note public is a decision about its text too.
  const isTouched = (name) => form.changed.includes(name) || (name === 'note' && form.changed.includes('notePrivate'));
  const field = TEXT_FIELDS.find(
    (name) =>
      isTouched(name) &&
      current?.[name] &&
      current[name] !== seen[name] &&
      current[name] !== form.values[name] &&
      !form.busy,
  );

  function choose(text) {
    setRead({ ...read, [field]: current[field] });
    form.set({ [field]: text });
  }

  return { seen, isWaiting: Boolean(field), field, theirs: current?.[field], mine: form.values[field], choose };
}

/** Goes in a form's footer, above the Save button that waits for it. */
export function NewerText({ newer: { field, theirs, mine, choose } }) {
  const { t } = useTranslation();
  if (!field) return null;
  const both = bothTexts(field, theirs, mine);
  const choice = (key, kind, text) => (
    <Button small kind={kind} title={t(`members.sync.${key}`)} onPress={() => choose(text)} />
  );
  return (
    <Notice tone="warning" message={t(`members.newer.${field}`)}>
      <ScrollView tabIndex={0} style={styles.text}>
        <TextVersion whose={t('members.newer.label')} text={theirs} />
      </ScrollView>
      <Row wrap gap="xs">
        {both && choice('keepBoth', 'primary', both)}
        {choice('useMine', 'card', mine)}
        {choice('useTheirs', 'card', theirs)}
      </Row>
    </Notice>
  );
}

// The footer shares the screen with the keyboard, so a long text scrolls.
const styles = StyleSheet.create({ text: { maxHeight: 120 } });
