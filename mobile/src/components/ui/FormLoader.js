import { useState } from 'react';

import { Column } from './Layout';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

/**
 * Renders a form through `children` once its initial data has loaded. It keeps that data, because
 * unmounting the form during a later refetch or a new sign-in would discard the user's input.
 */
export function FormLoader({ title, query, children }) {
  const [initialData, setInitialData] = useState(query.currentData);
  if (initialData !== undefined) return children(initialData);
  if (query.currentData !== undefined) setInitialData(query.currentData);

  const skeleton = (
    <Column>
      <Skeleton height={66} />
      <Skeleton height={220} />
      <Skeleton height={110} />
    </Column>
  );
  return (
    <Screen>
      <ScreenHeader title={title} hasCloseButton />
      <ScrollContent>
        <QueryView query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
