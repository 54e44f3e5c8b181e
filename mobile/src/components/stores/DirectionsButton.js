import { useTranslation } from 'react-i18next';

import { buildDirectionsUrl } from '../../lib/stores';
import { Button } from '../ui';
import { useOpenUrl } from './useOpenUrl';

export function DirectionsButton({ store, ...buttonProps }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      icon="navigate"
      label={t('stores.directions')}
      onPress={() => openUrl(buildDirectionsUrl(store))}
      {...buttonProps}
    />
  );
}
