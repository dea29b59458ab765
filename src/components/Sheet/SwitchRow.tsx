import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { Note } from './Note';

interface Props {
  label: string;
  help: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, and the switch only shows its state. */
export function SwitchRow({ label, help, value, onChange }: Props): ReactElement {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Text style={styles.label}>{label}</Text>
          <Note>{help}</Note>
        </View>
        <View aria-hidden style={styles.state}>
          <Switch value={value} color={Colors.switchOn} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  row: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap, minHeight: Layout.rowHeight },
  words: { flex: 1 },
  label: { fontSize: FontSizes.body, color: Colors.text },
  state: { pointerEvents: 'none' },
});
