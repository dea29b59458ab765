import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from './src/components/TapShield';
import { paperTheme } from './src/constants/Theme';
import { RootDrawer } from './src/navigation';

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <TapShield>
          <PaperProvider theme={paperTheme}>
            <RootDrawer />
            <StatusBar style="light" />
          </PaperProvider>
        </TapShield>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
