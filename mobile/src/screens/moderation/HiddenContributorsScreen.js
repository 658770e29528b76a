import { deviceDate } from '../../../../domain/dates.js';
import { showContributor, useHiddenContributors } from '../../api/moderation';
import { Button, Card, ListRow, Loaded, Page, Placeholder, Text, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { EyeOff } from '../../theme/icons';

function Contributor({ mute }) {
  const { t } = useTranslation();
  const title = mute.title ? t('moderation.muted.of', { title: mute.title }) : t('moderation.muted.unnamed');
  return (
    <ListRow
      title={title}
      detail={t('moderation.muted.since', { date: fullDate(deviceDate(mute.createdAt)) })}
      end={
        <Button
          small
          kind="soft"
          title={t('moderation.muted.show')}
          label={`${t('moderation.muted.show')}: ${title}`}
          onPress={() => showContributor(mute.id).catch(toastError)}
        />
      }
    />
  );
}

export default function HiddenContributorsScreen() {
  const { t } = useTranslation();
  const query = useHiddenContributors();
  return (
    <Page title={t('moderation.muted.title')}>
      <Loaded query={query}>
        {(mutes) =>
          mutes.length === 0 ? (
            <Placeholder icon={EyeOff} title={t('moderation.muted.none')} message={t('moderation.muted.hint')} />
          ) : (
            <>
              <Text tone="muted">{t('moderation.muted.intro')}</Text>
              <Card>
                {mutes.map((mute) => (
                  <Contributor key={mute.id} mute={mute} />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
