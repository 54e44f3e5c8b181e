import { useTranslation } from 'react-i18next';

import { useToast } from '../ui';

/** Returns a function that explains the `status` of a position request without a position. */
export function useLocationFailure() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (status) => showToast(t(`location.failures.${status}`), 'warning');
}
