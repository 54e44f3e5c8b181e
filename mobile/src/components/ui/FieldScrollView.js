import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../theme';

const FieldTrackingContext = createContext(null);

/**
 * A `ScrollView` that keeps its focused field visible when the keyboard reduces its height.
 * iOS does that by itself only for single-line inputs. `ref` must be a ref object.
 */
export function FieldScrollView({ ref, children, ...scrollViewProps }) {
  const focusedFieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const scrollToFocusedField = useCallback(() => {
    focusedFieldRef.current?.measureLayout(
      ref.current.getInnerViewRef(),
      (_x, y, _width, height) => {
        // A field that is taller than the viewport shows its top.
        const targetY = Math.min(y, y + height + spacing.md - viewportRef.current.height);
        if (targetY > viewportRef.current.offsetY) ref.current?.scrollTo({ y: targetY });
      },
    );
  }, [ref]);

  const trackField = useCallback(
    (field) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
      return () => {
        // The next field can gain focus before this one loses it.
        if (focusedFieldRef.current === field) focusedFieldRef.current = null;
      };
    },
    [scrollToFocusedField],
  );

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToFocusedField();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offsetY = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={ref}
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={100}
    >
      <FieldTrackingContext value={trackField}>{children}</FieldTrackingContext>
    </ScrollView>
  );
}

/** Returns the ref of a view that an enclosing `FieldScrollView` keeps visible while `isFocused`. */
export function useScrollIntoView(isFocused) {
  const trackField = useContext(FieldTrackingContext);
  const fieldRef = useRef(null);
  useEffect(() => {
    if (isFocused) return trackField?.(fieldRef.current);
  }, [isFocused, trackField]);
  return fieldRef;
}
