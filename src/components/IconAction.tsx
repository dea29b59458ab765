import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { Colors } from '../constants/Colors';
import { Layout } from '../constants/Layout';

interface Props {
  icon: string;
  label: string;
  color?: string;
  onPress: () => void;
}

export function IconAction({ icon, label, color = Colors.action, onPress }: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={label}
      borderless
      onPress={onPress}
      style={styles.button}
    >
      <Icon source={icon} color={color} size={24} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Layout.touchTarget,
    height: Layout.touchTarget,
    borderRadius: Layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
