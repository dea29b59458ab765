import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes } from '../../constants/Layout';

interface Props {
  children: string;
  isError?: boolean;
}

/** A line of help, or an inline error. */
export function Note({ children, isError }: Props): ReactElement {
  return (
    <Text role={isError ? 'alert' : undefined} style={[styles.note, isError && styles.error]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: FontSizes.small, color: Colors.secondaryText },
  error: { color: Colors.error },
});
