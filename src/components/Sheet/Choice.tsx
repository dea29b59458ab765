import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value?: Value;
  onChange: (value: Value) => void;
}

/** One of a few. Paper's segmented buttons are too low for a thumb. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text
              maxFontSizeMultiplier={CONTROL_FONT_SCALE}
              style={[styles.label, isChosen && styles.chosenLabel]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: Colors.switchOff,
    borderRadius: Layout.touchTarget / 2,
    overflow: 'hidden',
  },
  option: {
    flexShrink: 1,
    minHeight: Layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: Layout.padding,
  },
  chosen: { backgroundColor: Colors.actionTint },
  label: { fontSize: 14, color: Colors.text },
  chosenLabel: { fontWeight: 'bold', color: Colors.action },
});
