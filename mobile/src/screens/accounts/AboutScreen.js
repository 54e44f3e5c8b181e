import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ContactSection } from './ContactSection';
import { LinkRow } from './LinkRow';
import { GourdLogo } from '../../components/art/Gourd';
import {
  AppText,
  Column,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
} from '../../components/ui';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <Column gap="xs" align="center">
          <GourdLogo height={104} />
          <AppText role="heading" variant="title" color="primary">
            {t('common.appName')}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('auth.tagline')}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {t('about.version', { version: Constants.expoConfig.version })}
          </AppText>
        </Column>
        <ContactSection />
        <SectionHeader title={t('about.credits')} />
        <ListGroup>
          <LinkRow
            url="https://www.geonames.org"
            icon="earth-outline"
            title={t('about.cities')}
            subtitle={t('about.citiesCredit')}
          />
          <LinkRow
            url="https://creativecommons.org/licenses/by/4.0/"
            icon="document-text-outline"
            title={t('about.citiesLicense')}
            subtitle={t('about.citiesLicenseName')}
          />
          <ListRow
            icon="leaf-outline"
            title={t('about.catalog')}
            subtitle={t('about.catalogCredit')}
          />
          <ListRow
            icon="people-outline"
            title={t('about.community')}
            subtitle={t('about.communityCredit')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
