import { useTranslation } from 'react-i18next';

import { RequireAccount } from './RequireAccount';
import { TopicList } from './TopicList';
import { useDataExport } from './useDataExport';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

const TOPIC_ICONS = { included: 'document-text-outline', excluded: 'eye-off-outline' };

export function ExportDataScreen() {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const { exportData, isExporting, error } = useDataExport();
  return (
    <RequireAccount title={t('export.title')}>
      <Screen>
        <ScreenHeader title={t('export.title')} />
        <ScrollContent>
          <EmptyState
            isCompact
            artwork="sprigs"
            title={t('export.headline')}
            message={t('export.summary')}
          />
          <TopicList keyPrefix="export" iconsByTopic={TOPIC_ICONS} />
        </ScrollContent>
        <ScreenFooter>
          {error && <Notice tone="error" message={formatError(error)} />}
          <Button
            icon="share-outline"
            label={error ? t('common.retry') : t('export.create')}
            isLoading={isExporting}
            onPress={exportData}
          />
        </ScreenFooter>
      </Screen>
    </RequireAccount>
  );
}
