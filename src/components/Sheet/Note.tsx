import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, FontSizes } from '../../constants/Layout';

interface Props {
  children: string;
  isError?: boolean;
  /** Where room is fixed, it follows the system's text size only so far. */
  isCompact?: boolean;
}

/** A line of help, or an inline error. */
export function Note({ children, isError, isCompact }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      role={isError ? 'alert' : undefined}
      style={[styles.note, isError && styles.error]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: FontSizes.small, color: Colors.secondaryText },
  error: { color: Colors.error },
});
