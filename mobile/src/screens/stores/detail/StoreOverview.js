import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoreTags } from '../../../components/stores/StoreTags';
import { AppText, Column, Notice, Row } from '../../../components/ui';
import { formatWebsite } from '../../../lib/stores';

/** @param {{store: import('../../../api/schema').StoreResponse}} props */
export function StoreOverview({ store }) {
  const { t } = useTranslation();
  const address = store.address ?? formatWebsite(store.website);
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Row wrap gap="xs">
          <AppText role="heading" variant="title" style={styles.name}>
            {store.name}
          </AppText>
          <Row wrap gap="xs">
            <StoreTags store={store} />
          </Row>
        </Row>
        <AppText selectable color="onSurfaceVariant">
          {t(`stores.types.${store.type}`)} · {address}
        </AppText>
      </Column>
      {store.status === 'pending' && (
        <Notice
          tone="warning"
          message={t('stores.pendingNotice', { count: store.missingConfirmationCount })}
        />
      )}
      {store.status === 'closed' && <Notice tone="error" message={t('stores.closedNotice')} />}
      {store.status === 'hidden' && (
        <Notice tone="warning" icon="eye-off-outline" message={t('common.hiddenByModerator')} />
      )}
      {store.isApproximate && (
        <Notice icon="location-outline" message={t('stores.approximateNotice')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
});
