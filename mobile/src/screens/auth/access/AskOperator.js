import { useOperatorContact } from '../../../api/accountAccess';
import { Notice, Text } from '../../../components';
import { useTranslation } from '../../../i18n';

export function AskOperator({ title }) {
  const { t } = useTranslation();
  const contact = useOperatorContact();
  return (
    <Notice title={title} message={t('auth.recover.askOperator')}>
      {contact ? (
        <Text selectable variant="strong">
          {contact}
        </Text>
      ) : null}
    </Notice>
  );
}
