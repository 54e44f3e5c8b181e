import { useTranslation } from 'react-i18next';

import { MemberList } from './MemberList';
import { useMemberManagement } from './useMemberManagement';
import { Screen, ScreenHeader } from '../../components/ui';

export function TransferRondaScreen({ navigation, route }) {
  const { rondaId } = route.params;
  const { t } = useTranslation();
  const { confirmTransfer } = useMemberManagement(rondaId, {
    onTransferred: () => navigation.isFocused() && navigation.goBack(),
  });
  return (
    <Screen>
      <ScreenHeader title={t('rondas.transfer.choose')} />
      <MemberList
        rondaId={rondaId}
        getRowProps={(member) => ({ hasChevron: true, onPress: () => confirmTransfer(member) })}
      />
    </Screen>
  );
}
