import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { useLocale } from '../../i18n/LocaleProvider';

function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  if (error.status === 404) {
    return (
      <EmptyState
        artwork="sprigs"
        title={t('common.notFoundTitle')}
        message={formatError(error)}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      artwork="thermos"
      title={error.status === null ? t('common.offlineTitle') : t('common.errorTitle')}
      message={formatError(error)}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
      isCompact={isCompact}
    />
  );
}

/**
 * Renders a query's data through `children`, or else its skeleton or error. A failed refresh keeps
 * the data, unless the content no longer exists.
 */
export function QueryView({ query, skeleton, isCompact = false, children }) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && error?.status !== 404) return children(currentData);
  if (error && !isFetching)
    return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
