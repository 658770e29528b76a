import X from 'lucide-react-native/icons/x';
import { t } from '../i18n';
import { RoundButton } from './Button';
import { Row, Stack } from './Layout';
import { MomentInput } from './MomentInput';
import { Labelled } from './TextField';

const MomentField = ({ hint, clearable, style, ...input }) => (
  <Labelled label={input.label} error={input.error} hint={hint} style={style}>
    <Row gap="xs">
      <Stack grow>
        <MomentInput {...input} />
      </Stack>
      {clearable && input.value ? (
        <RoundButton
          icon={X}
          kind="quiet"
          label={t('common.clear', { what: input.label })}
          onPress={() => input.onChange(null)}
        />
      ) : null}
    </Row>
  </Labelled>
);

/** `value` is YYYY-MM-DD or null. */
export const DateField = (props) => <MomentField mode="date" {...props} />;

/** `value` is HH:mm or null. */
export const TimeField = (props) => <MomentField mode="time" {...props} />;
