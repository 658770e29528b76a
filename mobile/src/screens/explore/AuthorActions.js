import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { withdrawSubmission } from '../../api/explore';
import { Button, Card, confirm, Notice, Row, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { Pencil, Trash } from '../../theme/icons';

/** Lets whoever added a place or a truck stop correct or withdraw it. `list` is `places` or `truckStops`. */
export function AuthorActions({ list, place: { id, name, source, createdBy, hidden, removed } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawal = useMutation({
    mutationFn: () => withdrawSubmission(list, id),
    onSuccess() {
      toast(t(`explore.own.done.${source}`, { name }));
      if (navigation.canGoBack()) navigation.goBack();
    },
  });
  if (!createdBy || removed) return null;

  const withdrawLabel = t(`explore.own.withdraw.${source}`);
  async function askToWithdraw() {
    const question = {
      title: t(`explore.own.question.${source}`, { name }),
      message: t(`explore.own.effect.${source}`),
    };
    if (await confirm({ ...question, confirmLabel: withdrawLabel, destructive: true })) withdrawal.mutate();
  }
  const correct = () => navigation.navigate('SubmitPlace', list === 'places' ? { placeId: id } : { truckStopId: id });

  return (
    <Card>
      <Text variant="heading">{t('explore.own.title')}</Text>
      <Notice tone="danger" message={withdrawal.error?.message} />
      <Row wrap>
        {!hidden && (
          <Button
            small
            kind="soft"
            icon={Pencil}
            title={t('explore.own.correct')}
            onPress={correct}
            style={styles.action}
          />
        )}
        <Button
          small
          kind="danger"
          icon={Trash}
          title={withdrawLabel}
          busy={withdrawal.isPending}
          onPress={askToWithdraw}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 120 } });
