import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { ErrorBoundary, SheetProvider, ToastProvider } from './components/ui';
import { LocaleProvider } from './i18n/LocaleProvider';
import { AuthGuardProvider } from './navigation/AuthGuard';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme';

export function AppProviders({ services, store, navigationProps, children }) {
  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <LocaleProvider>
                <ErrorBoundary>
                  <ThemedNavigationContainer {...navigationProps}>
                    <ToastProvider>
                      <AuthGuardProvider>
                        <SheetProvider>{children}</SheetProvider>
                      </AuthGuardProvider>
                    </ToastProvider>
                  </ThemedNavigationContainer>
                </ErrorBoundary>
              </LocaleProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ReduxProvider>
    </ServicesContext>
  );
}
