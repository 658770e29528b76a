import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { useCalendarAddress } from '../../api/interests';
import { Button, Card, confirm, Loaded, Notice, Row, Text, toast, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { CalendarPlus, Copy, KeyRound } from '../../theme/icons';

const say = (key, values) => i18n.t(`feeds.address.${key}`, values);

function NewAddress({ url }) {
  const copy = () => setStringAsync(url).then(() => toast(say('copied')), toastError);
  // Calendar apps subscribe to a webcal: address, where they would only download an https: one.
  const open = () => Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => toast(say('noApp')));
  return (
    <>
      <Text selectable variant="meta" tone="text" testID="calendar-address">
        {url}
      </Text>
      <Row wrap>
        <Button small icon={Copy} title={say('copy')} onPress={copy} />
        <Button small kind="soft" icon={CalendarPlus} title={say('open')} onPress={open} />
      </Row>
      <Notice icon={KeyRound} message={say('secret')} />
    </>
  );
}

/** The secret address at which a calendar app can subscribe to the followed cities' events. */
export function CalendarAddress() {
  useTranslation();
  const { query, replace, remove } = useCalendarAddress({ onError: toastError });

  async function askThen(action, mutation) {
    const question = { title: say(`${action}Title`), message: say('oldStops'), confirmLabel: say(action) };
    if (await confirm({ ...question, destructive: true })) mutation.mutate();
  }

  const renderAddress = ({ createdAt }) => (
    <>
      {replace.data?.createdAt === createdAt ? (
        <NewAddress url={replace.data.url} />
      ) : (
        <Text variant="meta">{say('madeOn', { date: fullDate(deviceDate(createdAt)) })}</Text>
      )}
      <Row wrap>
        <Button
          small
          kind="plain"
          title={say('replace')}
          busy={replace.isPending}
          onPress={() => askThen('replace', replace)}
        />
        <Button
          small
          kind="quiet"
          title={say('remove')}
          busy={remove.isPending}
          onPress={() => askThen('remove', remove)}
        />
      </Row>
    </>
  );

  return (
    <Card>
      <Text variant="kicker">{say('title')}</Text>
      <Text tone="muted">{say('about')}</Text>
      {query.data === null ? (
        <Button
          small
          kind="soft"
          icon={CalendarPlus}
          title={say('make')}
          busy={replace.isPending}
          onPress={() => replace.mutate()}
        />
      ) : (
        <Loaded query={query}>{renderAddress}</Loaded>
      )}
    </Card>
  );
}
