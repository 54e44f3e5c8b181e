import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ContentMenuButton } from '../../../components/content/ContentMenuButton';
import { useShare } from '../../../hooks/useShare';

export function StoreMenuButton({ store }) {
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
  ];
  return (
    <ContentMenuButton
      variant="floating"
      title={store.name}
      target={{ type: 'store', id: store.id }}
      actions={actions.filter(Boolean)}
    />
  );
}
