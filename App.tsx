import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import { RootSwitch } from './src/navigation/RootSwitch';
import { makeStore } from './src/redux/store';
import type { AppServices } from './src/services/AppServices';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => makeStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <RootSwitch />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
