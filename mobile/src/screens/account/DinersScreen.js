import { View } from 'react-native';
import { DINERS, FOODS } from '../../../../domain/meals/diners.js';
import { profileChanges } from '../../../../domain/schemas/auth.js';
import { changeProfile } from '../../api/account';
import { Button, Card, Meta, Notice, Page, Pill, SwitchRow, Text } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { useUser } from '../../store/session';
import { space } from '../../theme';
import { Lock } from '../../theme/icons';

/** `value` is the foods that this person avoids, or null if they do not have celiac disease. */
function Diner({ who, value, onChange }) {
  const { t } = useTranslation();
  const toggle = (food) => onChange(FOODS.filter((one) => value.includes(one) !== (one === food)));
  return (
    <Card>
      <SwitchRow
        title={t(`diners.hasCeliac.${who}`)}
        value={Boolean(value)}
        onChange={(isOn) => onChange(isOn ? [] : null)}
      />
      {value && (
        <>
          <Text variant="meta">{t(`diners.alsoAvoids.${who}`)}</Text>
          <View
            role="group"
            aria-label={t(`diners.alsoAvoids.${who}`)}
            style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm }}
          >
            {FOODS.map((food) => (
              <Pill
                key={food}
                role="checkbox"
                title={t(`diners.foods.${food}`)}
                selected={value.includes(food)}
                onPress={() => toggle(food)}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

export default function DinersScreen({ navigation }) {
  const { t } = useTranslation();
  const saved = useUser()?.diners ?? [];
  const form = useForm({
    schema: profileChanges,
    initial: Object.fromEntries(DINERS.map((who) => [who, saved.find((diner) => diner.who === who)?.avoids ?? null])),
    toInput: (values) => ({ diners: DINERS.filter((who) => values[who]).map((who) => ({ who, avoids: values[who] })) }),
    async onSubmit(changes) {
      await changeProfile(changes);
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.dirty && !form.busy);
  const footer = (
    <>
      <Notice tone="danger" message={form.problem} />
      <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page title={t('diners.title')} footer={footer}>
      <Text tone="muted">{t('diners.intro')}</Text>
      {DINERS.map((who) => (
        <Diner key={who} who={who} {...form.field(who)} />
      ))}
      <Meta icon={Lock}>{t('diners.private')}</Meta>
    </Page>
  );
}
