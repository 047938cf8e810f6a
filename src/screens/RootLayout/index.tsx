import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ModalProvider } from '../../contexts/modal-context';
import { NoticeProvider } from '../../contexts/notice-context';
import { ThemeProvider } from '../../contexts/theme-context';
import { AppErrorBoundary } from './AppErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { useRootLayoutViewModel } from './use-root-layout-view-model';

export function RootLayout() {
  const { store, isReady } = useRootLayoutViewModel();
  if (!isReady) return null;

  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <ThemeProvider>
          <NoticeProvider>
            <AppErrorBoundary>
              <ModalProvider>
                <RootNavigator />
              </ModalProvider>
            </AppErrorBoundary>
          </NoticeProvider>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
