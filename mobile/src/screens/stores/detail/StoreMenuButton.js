import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ContentMenuButton } from '../../../components/content/ContentMenuButton';
import { useShare } from '../../../hooks/useShare';

export function StoreMenuButton({ store, onReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShare();
  const shareLines = [store.name, store.address ?? store.website, createURL(`stores/${store.id}`)];

  const actions = [
    store.canEdit && {
      label: t('storeForm.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditStore', { storeId: store.id }),
    },
    {
      label: t('common.share'),
      icon: 'share-outline',
      onPress: () => shareText(shareLines.join('\n')),
    },
    { label: t('stores.reportProblem'), icon: 'flag-outline', onPress: onReport },
  ];
  return (
    <ContentMenuButton variant="floating" title={store.name} actions={actions.filter(Boolean)} />
  );
}
