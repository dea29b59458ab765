import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, FontSizes, Layout } from '../../constants/Layout';
import { useSavedStore } from '../../store/saved/savedStore';
import { retryConnection } from '../../store/scan/scanOwner';
import { selectIsConnected, useScanStore } from '../../store/scan/scanStore';

export function ConnectionChip(): ReactElement {
  const isConnected = useScanStore(selectIsConnected);
  const isAbsent = useScanStore(({ connection }) => ['disconnected', 'error'].includes(connection));
  const model = useSavedStore((state) => state.lastDevice?.model);
  const text = isConnected ? `Connected ${model}` : isAbsent ? 'No device' : 'Connecting';
  return (
    <Chip
      compact
      onPress={isAbsent ? retryConnection : undefined}
      accessibilityLabel={text}
      aria-live="polite"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.chip, isConnected && styles.connected]}
      textStyle={[styles.text, isConnected && styles.connectedText]}
      testID="connection-chip"
    >
      {text}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    borderRadius: Layout.touchTarget / 2,
    backgroundColor: Colors.headerActive,
  },
  connected: { backgroundColor: Colors.onHeader },
  text: { fontSize: FontSizes.small, marginVertical: 12, color: Colors.onHeader },
  connectedText: { color: Colors.text },
});
