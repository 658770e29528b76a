import { useState } from 'react';
import { CityField, Page } from '../../components';
import { t } from '../../i18n';
import { useFollowing } from './useFollowing';

export default function FollowCityScreen({ navigation }) {
  const [text, setText] = useState('');
  const { follows, toggle } = useFollowing();

  function follow(city) {
    const showCity = () => navigation.replace('City', { cityId: city.id });
    if (follows(city.id)) showCity();
    else toggle.mutate(city.id, { onSuccess: showCity });
  }

  return (
    <Page title={t('alerts.city.add')}>
      <CityField
        autoFocus
        label={t('alerts.city.label')}
        hint={t('alerts.city.hint')}
        value={text}
        picked={toggle.isPending}
        onChange={setText}
        onPick={follow}
      />
    </Page>
  );
}
