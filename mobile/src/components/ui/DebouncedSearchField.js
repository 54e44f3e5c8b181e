import { useEffect, useImperativeHandle, useState } from 'react';

import { SearchField } from './SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/**
 * A `SearchField` for a server search. It holds the text, so that a keystroke does not re-render
 * the results. `ref` has `clearText()`.
 *
 * @param {{onChangeQuery: (query: string) => void}} props `query` is the trimmed, debounced text.
 */
export function DebouncedSearchField({ ref, onChangeQuery, ...fieldProps }) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());

  useEffect(() => {
    onChangeQuery(query);
  }, [onChangeQuery, query]);
  useImperativeHandle(ref, () => ({ clearText: () => setSearchText('') }), []);

  return <SearchField {...fieldProps} value={searchText} onChangeText={setSearchText} />;
}
