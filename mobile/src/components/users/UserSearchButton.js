import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

export function UserSearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('userSearch.title')}
      onPress={() => navigation.navigate('UserSearch')}
    />
  );
}
