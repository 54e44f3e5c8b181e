import { createURL } from 'expo-linking';

import { STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './tabRoutes';

function mapNamesToPaths(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

export const linking = {
  prefixes: [createURL('')],
  config: {
    // Back from a deep link leads to the tabs.
    initialRouteName: 'Home',
    screens: { Home: { screens: mapNamesToPaths(TAB_ROUTES) }, ...mapNamesToPaths(STACK_ROUTES) },
  },
};
