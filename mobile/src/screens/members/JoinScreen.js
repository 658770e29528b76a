import { useState } from 'react';
import { readInviteCode } from '../../../../domain/trips/members.js';
import { Button, Card, IconTile, Page, Text, TextField } from '../../components';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Ticket } from '../../theme/icons';
import { Invitation } from './Invitation';

function CodeEntry({ initial = '', onCode }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(Boolean(initial));
  const code = readInviteCode(text);
  const submit = () => (code ? onCode(code) : setTried(true));
  return (
    <Card style={{ gap: space.md }}>
      <IconTile icon={Ticket} size={56} />
      <Text tone="muted">{t('members.join.how')}</Text>
      <TextField
        label={t('members.join.field')}
        placeholder={t('members.join.example')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        value={text}
        error={tried && !code ? t('members.join.notACode') : undefined}
        onChange={(typed) => {
          setText(typed);
          setTried(false);
        }}
        onSubmitEditing={submit}
      />
      <Button title={t('members.join.find')} onPress={submit} />
    </Card>
  );
}

export default function JoinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const given = route.params?.code;
  const code = given && readInviteCode(given);
  const [lastTried, setLastTried] = useState(null);

  function retype() {
    setLastTried(code);
    navigation.setParams({ code: undefined });
  }

  return (
    <Page title={t('members.join.title')}>
      {code ? (
        <Invitation key={code} code={code} onRetype={retype} />
      ) : (
        <CodeEntry initial={lastTried ?? given} onCode={(found) => navigation.setParams({ code: found })} />
      )}
    </Page>
  );
}
