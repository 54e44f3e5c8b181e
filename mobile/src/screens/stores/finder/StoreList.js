import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { StoreRow } from '../../../components/stores/StoreRow';
import {
  AppText,
  Button,
  ListGroupItem,
  QueryView,
  RowsSkeleton,
  Screen,
  useScrollProps,
} from '../../../components/ui';
import { spacing } from '../../../theme';

export function StoreList({ query, stores, toolbar, notice, caption, emptyState, onAddStore }) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  return (
    <Screen>
      {toolbar}
      <FlatList
        {...scrollProps}
        data={stores}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === stores.length - 1}>
            <StoreRow store={item} />
          </ListGroupItem>
        )}
        windowSize={7}
        ListHeaderComponent={
          <>
            {notice && <View style={styles.notice}>{notice}</View>}
            {caption && stores.length > 0 && (
              <AppText variant="caption" color="onSurfaceSubtle" style={styles.caption}>
                {caption}
              </AppText>
            )}
          </>
        }
        ListEmptyComponent={
          <View>
            <QueryView query={query} skeleton={<RowsSkeleton />}>
              {() => emptyState}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            icon="add"
            label={t('stores.add')}
            onPress={onAddStore}
            style={styles.addButton}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  caption: { marginBottom: spacing.sm },
  addButton: { marginTop: spacing.md },
});
