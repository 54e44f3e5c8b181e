import { createContext, Fragment, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column } from './Layout';

const SheetControlsContext = createContext(null);
const IsSheetOpenContext = createContext(false);

/**
 * Shows one `Sheet` at a time, above the navigator. It is a plain view, because iOS refuses to
 * present a picker or the share sheet while a native modal is closing.
 */
export function SheetProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const controls = useMemo(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        setSheet((previous) => ({ element, key: (previous?.key ?? 0) + 1 }));
      },
      closeSheet: () => setSheet(null),
    }),
    [],
  );

  return (
    <SheetControlsContext value={controls}>
      <IsSheetOpenContext value={sheet !== null}>
        <Column flex={1} collapsable={false} aria-hidden={sheet !== null}>
          {children}
        </Column>
        {sheet && <Fragment key={sheet.key}>{sheet.element}</Fragment>}
      </IsSheetOpenContext>
    </SheetControlsContext>
  );
}

/** Returns `openSheet(element)`, which replaces any open sheet, and `closeSheet()`. */
export function useSheet() {
  return useContext(SheetControlsContext);
}

export function useIsSheetOpen() {
  return useContext(IsSheetOpenContext);
}
