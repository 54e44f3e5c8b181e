import { useRef } from 'react';

/** Returns the props of a list that scrolls to its end once `itemId` is among its `items`. */
export function useScrollToLastItem(items, itemId) {
  const listRef = useRef(null);
  const shownItemIdRef = useRef(null);

  // `scrollToEnd` would stop short, because it ignores rows that are not measured yet.
  function handleContentSizeChange(_width, height) {
    if (shownItemIdRef.current === itemId || !items.some((item) => item.id === itemId)) return;
    shownItemIdRef.current = itemId;
    listRef.current.getNativeScrollRef().scrollTo({ y: height });
  }

  return { ref: listRef, onContentSizeChange: handleContentSizeChange };
}
