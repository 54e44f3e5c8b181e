import { AppText, ListGroup, Sheet, useSheet } from '../ui';
import { StoreRow } from './StoreRow';

/** Lists stores that only their address or website tells apart. */
export function StoreChoiceSheet({ title, message, stores, onSelect, children }) {
  const { closeSheet } = useSheet();

  function selectStore(store) {
    closeSheet();
    onSelect(store.id);
  }

  return (
    <Sheet title={title}>
      {message && <AppText color="onSurfaceVariant">{message}</AppText>}
      <ListGroup>
        {stores.map((store) => (
          <StoreRow
            key={store.id}
            hasChevron
            store={store}
            subtitle={store.address ?? store.website}
            trailing={null}
            onPress={() => selectStore(store)}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
