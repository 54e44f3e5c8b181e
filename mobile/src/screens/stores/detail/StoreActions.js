import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmStoreMutation } from '../../../api/stores';
import { DirectionsButton } from '../../../components/stores/DirectionsButton';
import { useOpenUrl } from '../../../components/stores/useOpenUrl';
import { AppText, Button, Column, Icon, Row, TextButton, useToast } from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useAuthGuard } from '../../../navigation/AuthGuard';
import { spacing } from '../../../theme';

/** @param {{store: import('../../../api/schema').StoreResponse}} props */
export function StoreActions({ store }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { showResult } = useToast();
  const requireAuth = useAuthGuard();
  const openUrl = useOpenUrl();
  const [confirmStore, { isLoading }] = useConfirmStoreMutation();
  const isOnline = store.type === 'online';
  const isConfirmed = store.viewerConfirmedAt !== null && isToday(store.viewerConfirmedAt);
  const websiteAction = { label: t('stores.website'), onPress: () => openUrl(store.website) };

  return (
    <Column>
      <Row wrap>
        {isOnline ? (
          <Button {...websiteAction} icon="globe-outline" style={styles.button} />
        ) : (
          <DirectionsButton store={store} style={styles.button} />
        )}
        <Button
          variant={isConfirmed ? 'tonal' : 'secondary'}
          icon={isConfirmed ? 'checkmark-circle' : 'checkmark-circle-outline'}
          label={isConfirmed ? t('stores.confirmed') : t('stores.confirm')}
          isLoading={isLoading}
          onPress={() =>
            requireAuth(() => showResult(confirmStore(store.id), t('stores.confirmThanks')))
          }
          style={styles.button}
        />
      </Row>
      <Row>
        <Icon name="shield-checkmark" size={15} color="primary" />
        <AppText variant="caption" color="onSurfaceSubtle">
          {t('stores.lastConfirmed', { date: formatDate(store.lastConfirmedAt, 'longDate') })}
        </AppText>
        {store.website && !isOnline && <TextButton {...websiteAction} style={styles.websiteLink} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  websiteLink: { marginLeft: 'auto', marginVertical: -spacing.md },
});
