import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';

interface Props {
  label: string;
  onPress: () => void;
  /** A text action unless it says otherwise. `contained` is the sheet's main button. */
  mode?: 'contained' | 'outlined';
  disabled?: boolean;
}

export function Action({ label, ...button }: Props): ReactElement {
  return (
    <Button
      {...button}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      accessibilityLabel={label}
      style={styles.pill}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: Layout.touchTarget / 2 },
  content: { minHeight: Layout.touchTarget },
  label: { marginHorizontal: Layout.padding },
});
