import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { TextButton } from './Button';
import { Column } from './Layout';
import { ListGroupItem } from './ListGroup';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { useScrollProps } from './ScrollContent';
import { RowsSkeleton } from './Skeleton';
import { getPagedItems } from '../../api/pagedQuery';
import { useLocale } from '../../i18n/LocaleProvider';
import { spacing, useTheme } from '../../theme';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Column gap="xs" style={styles.footer}>
      <Notice tone="error" message={formatError(query.error)} />
      <TextButton label={t('common.retry')} onPress={query.fetchNextPage} />
    </Column>
  );
}

/**
 * A virtualized list over a query from `definePagedQuery`, with its loading, empty and error states.
 *
 * @param {object} props Also takes the props of `FlatList`.
 * @param {(item: object) => React.ReactNode} props.renderItem
 * @param {boolean} [props.isGrouped] Draws the items as rows of one card.
 */
export function PagedList({
  query,
  renderItem,
  header,
  emptyState,
  skeleton = <RowsSkeleton />,
  isGrouped = false,
  onRefresh = query.refetch,
  bottomClearance,
  ...listProps
}) {
  const scrollProps = useScrollProps({ onRefresh, bottomClearance });
  const items = useMemo(() => getPagedItems(query.currentData), [query.currentData]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  function renderRow({ item, index }) {
    if (!isGrouped) return <View style={styles.spaced}>{renderItem(item)}</View>;
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </ListGroupItem>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={items}
      renderItem={renderRow}
      initialNumToRender={isGrouped ? 14 : 6}
      windowSize={7}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListEmptyComponent={
        <View>
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
