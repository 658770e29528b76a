import { Linking } from 'react-native';
import { Card, ListRow, Page, SafetyNotice, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { ExternalLink } from '../../theme/icons';

const SOURCES = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org/about.html',
  ourAirports: 'https://ourairports.com/data/',
  naturalEarth: 'https://www.naturalearthdata.com/about/terms-of-use/',
  valhalla: 'https://github.com/valhalla/valhalla',
  leaflet: 'https://leafletjs.com/',
  lucide: 'https://lucide.dev/license',
};

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('account.links.Credits')}>
      <Card>
        {Object.entries(SOURCES).map(([name, url]) => (
          <ListRow
            key={name}
            title={t(`account.credits.${name}.title`)}
            detail={t(`account.credits.${name}.detail`)}
            icon={ExternalLink}
            onPress={() => Linking.openURL(url).catch(toastError)}
          />
        ))}
      </Card>
      <SafetyNotice />
    </Page>
  );
}
