import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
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
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={error !== undefined}
        activeOutlineColor={Colors.activeInput}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
        {...input}
      />
      {note !== undefined && <Note isError={error !== undefined}>{note}</Note>}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 4 },
  input: { height: Layout.touchTarget },
});
