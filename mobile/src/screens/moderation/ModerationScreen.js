import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CASE_STATES } from '../../../../domain/community/reports.js';
import { useCases } from '../../api/moderation';
import { Button, Loaded, Notice, Page, Placeholder, Segments } from '../../components';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/session';
import { Lock, ShieldCheck, UserX } from '../../theme/icons';
import { CaseCard } from './CaseCard';

function Queue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState('open');
  const query = useCases(state);
  const options = CASE_STATES.map((value) => ({ value, title: t(`moderation.queue.states.${value}`) }));
  return (
    <>
      <Segments options={options} value={state} onChange={setState} />
      <Loaded query={query}>
        {(cases) => (
          <>
            <Notice tone="danger" message={query.error?.message} />
            {cases.map((item) => (
              <CaseCard key={item.id} item={item} />
            ))}
            {cases.length === 0 && (
              <Placeholder
                icon={ShieldCheck}
                title={t('moderation.queue.none')}
                message={t(`moderation.queue.empty.${state}`)}
              />
            )}
            {query.hasNextPage && (
              <Button
                kind="soft"
                title={t('moderation.queue.more')}
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        )}
      </Loaded>
      <Button
        kind="plain"
        icon={UserX}
        title={t('moderation.suspended.title')}
        onPress={() => navigation.navigate('Suspensions')}
      />
    </>
  );
}

export default function ModerationScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page kicker={t('moderation.queue.kicker')} title={t('moderation.queue.title')}>
      {user?.isModerator ? (
        <Queue />
      ) : (
        <Placeholder
          icon={Lock}
          tone="brown"
          title={t('moderation.queue.locked')}
          message={t('moderation.queue.lockedHint')}
        />
      )}
    </Page>
  );
}
