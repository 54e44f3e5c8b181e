import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, useToast } from '../../components/ui';

/** A `ListRow` that opens `url` in another app. */
export function LinkRow({ url, ...rowProps }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="onSurfaceSubtle" />}
      onPress={() => openURL(url).catch(() => showToast(t('about.linkFailed'), 'error'))}
      {...rowProps}
    />
  );
}
