import { useNavigation } from '@react-navigation/native';

import { Chip, Row } from '../ui';

/** @param {{store: import('../../api/schema').NamedReference}} props */
export function StoreLink({ store }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Chip
        role="button"
        icon="storefront-outline"
        trailingIcon="chevron-forward"
        label={store.name}
        onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      />
    </Row>
  );
}
