import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { shallow } from 'zustand/shallow';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, FontSizes, Layout } from '../../constants/Layout';
import type { Control } from './controls';

type Props = Omit<Control, 'priority'>;

function Button({ label, caption, icon, onPress, isOn, isDisabled }: Props): ReactElement {
  return (
    <TouchableRipple
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      rippleColor={Colors.headerActive}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <>
        <View style={[styles.icon, isOn && styles.iconOn]}>
          <Icon source={icon} color={isOn ? Colors.header : Colors.onHeader} size={22} />
        </View>
        <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.caption}>
          {caption ?? label}
        </Text>
      </>
    </TouchableRipple>
  );
}

/** A label always has the same action, so only what shows is compared. */
export const BarButton = memo(Button, (a, b) => shallow(a, { ...b, onPress: a.onPress }));

const styles = StyleSheet.create({
  button: {
    minWidth: Layout.touchTarget,
    paddingHorizontal: 4,
    height: Layout.barHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  disabled: { opacity: 0.5 },
  icon: { width: 42, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
  iconOn: { backgroundColor: Colors.onHeader },
  caption: { fontSize: FontSizes.caption, color: Colors.onHeader },
});
