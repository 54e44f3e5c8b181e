import { useTranslation } from 'react-i18next';

import { ContactSection } from './ContactSection';
import { TopicList } from './TopicList';
import { AppText, Column, Screen, ScreenHeader, ScrollContent } from '../../components/ui';

const GUIDELINE_ICONS = {
  respect: 'heart-outline',
  honesty: 'star-outline',
  advertising: 'megaphone-outline',
  content: 'image-outline',
  accuracy: 'storefront-outline',
  reporting: 'flag-outline',
  enforcement: 'shield-checkmark-outline',
};

const PRIVACY_ICONS = {
  storedData: 'person-outline',
  publicData: 'globe-outline',
  restrictedData: 'people-outline',
  moderators: 'shield-checkmark-outline',
  location: 'location-outline',
  media: 'image-outline',
  logs: 'server-outline',
  thirdParties: 'paper-plane-outline',
  device: 'phone-portrait-outline',
  choices: 'options-outline',
};

function PolicyScreen({ keyPrefix, iconsByTopic }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t(`${keyPrefix}.title`)} />
      <ScrollContent>
        <Column gap="xs">
          <AppText role="heading" variant="subtitle">
            {t(`${keyPrefix}.headline`)}
          </AppText>
          <AppText color="onSurfaceVariant">{t(`${keyPrefix}.summary`)}</AppText>
        </Column>
        <TopicList keyPrefix={keyPrefix} iconsByTopic={iconsByTopic} />
        <ContactSection />
      </ScrollContent>
    </Screen>
  );
}

export function GuidelinesScreen() {
  return <PolicyScreen keyPrefix="guidelines" iconsByTopic={GUIDELINE_ICONS} />;
}

export function PrivacyScreen() {
  return <PolicyScreen keyPrefix="privacy" iconsByTopic={PRIVACY_ICONS} />;
}
