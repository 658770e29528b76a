import { useMutation } from '@tanstack/react-query';
import { deviceDate } from '../../../../domain/dates.js';
import { liftSuspension, useSuspensions } from '../../api/moderation';
import { Button, Card, ListRow, Loaded, Page, Placeholder, Text, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { UserCheck } from '../../theme/icons';

function Suspension({ suspension: { id, cause, title, moderatorName, createdAt } }) {
  const { t } = useTranslation();
  const lifting = useMutation({
    mutationFn: () => liftSuspension(id),
    onSuccess: () => toast(t('moderation.suspended.lifted')),
    onError: toastError,
  });
  const who = t(`moderation.suspended.${cause}`, { title: title || t('moderation.case.gone') });
  const name = moderatorName ?? t('moderation.case.formerModerator');
  return (
    <ListRow
      title={who}
      detail={t('moderation.suspended.by', { name, date: fullDate(deviceDate(createdAt)) })}
      end={
        <Button
          small
          kind="soft"
          title={t('moderation.suspended.lift')}
          label={`${t('moderation.suspended.lift')}: ${who}`}
          busy={lifting.isPending}
          onPress={() => lifting.mutate()}
        />
      }
    />
  );
}

export default function SuspensionsScreen() {
  const { t } = useTranslation();
  const query = useSuspensions();
  return (
    <Page kicker={t('moderation.queue.kicker')} title={t('moderation.suspended.title')}>
      <Loaded query={query}>
        {(suspensions) =>
          suspensions.length === 0 ? (
            <Placeholder
              icon={UserCheck}
              title={t('moderation.suspended.none')}
              message={t('moderation.suspended.hint')}
            />
          ) : (
            <>
              <Text tone="muted">{t('moderation.suspended.intro')}</Text>
              <Card>
                {suspensions.map((suspension) => (
                  <Suspension key={suspension.id} suspension={suspension} />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
