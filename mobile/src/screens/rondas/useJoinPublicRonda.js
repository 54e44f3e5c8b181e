import { useTranslation } from 'react-i18next';

import { useJoinPublicRondaMutation } from '../../api/rondaMembers';
import { useToast } from '../../components/ui';
import { useAuthGuard } from '../../navigation/AuthGuard';

export function useJoinPublicRonda({ id, name }) {
  const { t } = useTranslation();
  const requireAuth = useAuthGuard();
  const { showResult } = useToast();
  const [joinPublicRonda, { isLoading }] = useJoinPublicRondaMutation();
  return {
    joinRonda: () =>
      requireAuth(() => showResult(joinPublicRonda(id), t('rondas.welcome', { name }))),
    isJoining: isLoading,
  };
}
