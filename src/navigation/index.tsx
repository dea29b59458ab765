import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { PeakTable } from '../components/PeakTable';
import { MainScreen, type DrawerRoutes } from '../screens/MainScreen';
import { useViewStore } from '../store/views/viewStore';

const Drawer = createDrawerNavigator<DrawerRoutes>();

function PeakDrawer({ navigation }: DrawerContentComponentProps): ReactElement | null {
  const isTableOpen = useDrawerStatus() === 'open';
  useLayoutEffect(() => useViewStore.setState({ isTableOpen }), [isTableOpen]);
  // A closed drawer stays mounted, and must not follow the frames.
  return isTableOpen ? <PeakTable onClose={navigation.closeDrawer} /> : null;
}

export function RootDrawer(): ReactElement {
  return (
    <View style={styles.root}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Drawer.Navigator
          drawerContent={(props) => <PeakDrawer {...props} />}
          screenOptions={{
            headerShown: false,
            drawerPosition: 'right',
            drawerType: 'front',
            drawerStyle: styles.drawer,
            // An edge swipe would fight with dragging a marker.
            swipeEnabled: false,
          }}
        >
          <Drawer.Screen name="Main" component={MainScreen} />
        </Drawer.Navigator>
      </NavigationContainer>
    </View>
  );
}

// The closed drawer lies off screen, where a browser could otherwise scroll to it.
const CLIPPED = Platform.OS === 'web' ? { overflow: 'clip' } : {};

const styles = StyleSheet.create({
  root: { flex: 1, ...(CLIPPED as ViewStyle) },
  drawer: { width: 360, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
