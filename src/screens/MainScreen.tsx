import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chart } from '../components/Chart';
import { Overlays } from '../components/Overlays';
import { TopBar } from '../components/TopBar';
import { Colors } from '../constants/Colors';
import { useAnalyzerLink } from '../hooks/useAnalyzerLink';
import { useAwakeWhileScanning } from '../hooks/useAwakeWhileScanning';
import { useLandscapeLock } from '../hooks/useLandscapeLock';
import type { DrawerRoutes } from '../navigation/routes';

type Props = DrawerScreenProps<DrawerRoutes, 'Main'>;

export function MainScreen({ navigation }: Props): ReactElement {
  useAnalyzerLink();
  useAwakeWhileScanning();
  useLandscapeLock();
  return (
    <View style={styles.page}>
      <TopBar onOpenPeakTable={navigation.openDrawer} />
      <Chart />
      <Overlays />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.page },
});
