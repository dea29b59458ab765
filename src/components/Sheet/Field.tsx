import { memo, use, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { CrampedContext, FocusContext } from './FormScroll';
import { Note } from './Note';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'keyboardType' | 'maxLength'
> {
  label: string;
  help?: string;
  error?: string;
}

export const Field = memo(function Field({ label, help, error, ...input }: Props): ReactElement {
  const note = error ?? help;
  const reveal = use(FocusContext);
  const isCramped = use(CrampedContext);
  const field = useRef<View>(null);
  const hasFocus = useRef(false);
  const setFocus = (isFocused: boolean): void => {
    hasFocus.current = isFocused;
    reveal(isFocused ? field.current : null);
  };
  return (
    <View
      ref={field}
      style={[styles.field, isCramped && styles.alone]}
      onLayout={() => hasFocus.current && reveal(field.current)}
    >
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={error !== undefined}
        activeOutlineColor={Colors.activeInput}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        // In landscape Android would otherwise hide the whole sheet behind its own editor.
        disableFullscreenUI
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        style={styles.input}
        {...input}
      />
      {note !== undefined && (
        <Note isError={error !== undefined} isCompact>
          {note}
        </Note>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  // In a row of its own, its message fits on one line.
  alone: { flexBasis: '100%' },
  input: { height: Layout.touchTarget },
});
