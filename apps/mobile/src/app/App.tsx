import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Toast } from '../components/ui/Toast.tsx';
import { RuntimeContext } from '../hooks/app/useRuntime.ts';
import { TextDraftProvider } from '../hooks/app/useTextDraft.tsx';
import { RootNavigator } from '../navigation/RootNavigator.tsx';
import { CrashScreen } from './CrashScreen.tsx';
import type { AppRuntime } from './create-app-runtime.ts';
import { StartupGate } from './StartupGate.tsx';
import { ThemeProvider } from './ThemeProvider.tsx';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <ThemeProvider>
                  <TextDraftProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <StartupGate ready={runtime.ready}>
                        <RootNavigator />
                        <Toast />
                      </StartupGate>
                    </ErrorBoundary>
                  </TextDraftProvider>
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
