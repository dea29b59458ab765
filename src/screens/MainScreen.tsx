import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AboutSheet } from '../components/AboutSheet';
import { Chart } from '../components/Chart';
import { ExportSheet } from '../components/ExportSheet';
import { SettingsSheet } from '../components/SettingsSheet';
import { TopBar } from '../components/TopBar';
import { Colors } from '../constants/Colors';
import { useAnalyzerLink } from '../hooks/useAnalyzerLink';
import { useAwakeWhileScanning } from '../hooks/useAwakeWhileScanning';
import { useLandscapeLock } from '../hooks/useLandscapeLock';
import { useViewStore } from '../store/views/viewStore';

export type DrawerRoutes = { Main: undefined };
type Props = DrawerScreenProps<DrawerRoutes, 'Main'>;

const SHEETS = { settings: <SettingsSheet />, export: <ExportSheet />, about: <AboutSheet /> };

function OpenSheet(): ReactElement | undefined {
  return useViewStore(({ sheet }) => sheet && SHEETS[sheet]);
}

export function MainScreen({ navigation }: Props): ReactElement {
  useAnalyzerLink();
  useAwakeWhileScanning();
  useLandscapeLock();
  return (
    <View style={styles.page}>
      <TopBar onOpenPeakTable={navigation.openDrawer} />
      <Chart />
      <OpenSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.page },
});
