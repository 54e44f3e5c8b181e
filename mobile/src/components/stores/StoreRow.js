import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { STORE_TYPE_ICONS } from '../../lib/stores';
import { createThemedStyles, radii } from '../../theme';
import { Icon, ListRow } from '../ui';
import { StoreTags } from './StoreTags';
import { useStoreSummary } from './useStoreSummary';

/**
 * Opens the store unless `onPress` is given. Also takes the other props of `ListRow`.
 * @param {{store: import('../../api/schema').StoreMatch}} props
 */
export const StoreRow = memo(function StoreRow({ store, ...rowProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const confirmedAt = store.stockConfirmedAt;
  const summary = useStoreSummary(store, { showsType: !confirmedAt, confirmedAt });
  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <Icon name={STORE_TYPE_ICONS[store.type]} color="primary" />
        </View>
      }
      title={store.name}
      subtitle={summary}
      trailing={<StoreTags isCompact store={store} />}
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      {...rowProps}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  icon: { padding: 9, borderRadius: radii.full, backgroundColor: colors.primaryContainer },
}));
