import { Alert, Modal, Platform, ScrollView } from 'react-native';
import { create } from 'zustand';
import { i18n, useTranslation } from '../../i18n';
import { space, themedStyles } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { TapShield } from './TapShield';
import { Text } from './Text';

const useQuestion = create(() => ({ question: null }));

// iOS may refuse a modal while a sheet's is still leaving. Its own alert has a window to itself.
const askWithAlert = ({ title, message, confirmLabel, cancelLabel = i18n.t('common.cancel'), destructive }, resolve) =>
  Alert.alert(title, message, [
    { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
    { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
  ]);

/** Asks `{ title, message, confirmLabel, cancelLabel?, destructive? }` and resolves to the answer. */
export const confirm = (question) =>
  new Promise((resolve) => {
    if (Platform.OS === 'ios') return askWithAlert(question, resolve);
    useQuestion.getState().question?.resolve(false);
    useQuestion.setState({ question: { ...question, resolve } });
  });

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = useQuestion();
  if (!question) return null;

  const answer = (yes) => () => {
    useQuestion.setState({ question: null });
    question.resolve(yes);
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={answer(false)}
    >
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.card}>
          <Text variant="heading">{question.title}</Text>
          <Text tone="muted" style={styles.message}>
            {question.message}
          </Text>
          <Button
            title={question.confirmLabel}
            kind={question.destructive ? 'danger' : 'primary'}
            onPress={answer(true)}
          />
          <Button title={question.cancelLabel ?? t('common.cancel')} kind="quiet" onPress={answer(false)} />
        </Card>
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { width: '100%', maxWidth: 400, padding: space.lg, paddingBottom: space.md },
  message: { marginBottom: space.sm },
}));
