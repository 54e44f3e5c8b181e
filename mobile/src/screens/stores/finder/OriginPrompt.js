import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyStateArt } from '../../../components/art/EmptyStateArt';
import { CitySearch } from '../../../components/stores/CitySearch';
import {
  AppText,
  Button,
  Card,
  Chip,
  Column,
  Row,
  Screen,
  TabHeader,
} from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

function PermissionCard({ status, onRequestPosition }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const hasFailed = ['denied', 'disabled', 'unavailable'].includes(status);
  return (
    <Card>
      <Row gap="md">
        <EmptyStateArt composition="gourd" width={76} />
        <Column gap="xs" flex={1}>
          <AppText role="heading" variant="rowTitle">
            {hasFailed ? t('location.searchInstead') : t('location.title')}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {hasFailed ? t(`location.failures.${status}`) : t('location.reason')}
          </AppText>
        </Column>
      </Row>
      {status === 'denied' ? (
        <Button
          isCompact
          variant="tonal"
          label={t('location.openSettings')}
          onPress={location.openSettings}
        />
      ) : (
        <Button
          icon="locate"
          variant={hasFailed ? 'tonal' : 'primary'}
          label={status === 'locating' ? t('location.locating') : t('location.useMine')}
          isLoading={status === 'locating'}
          onPress={onRequestPosition}
        />
      )}
    </Card>
  );
}

/** The Map tab until there is a position or a city to search around. */
export function OriginPrompt({ location, onShowOnline }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('finder.title')}>
        <Chip
          role="checkbox"
          icon="globe-outline"
          label={t('finder.online')}
          onPress={onShowOnline}
        />
      </TabHeader>
      <Column flex={1} style={styles.content}>
        <CitySearch
          header={
            <PermissionCard status={location.status} onRequestPosition={location.selectPosition} />
          }
          onSelect={location.selectCity}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
