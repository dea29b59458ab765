import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { FontSizes } from '../../constants/Layout';

/** A generous guess, for keeping labels apart. */
export function labelWidth(text: string): number {
  return text.length * FontSizes.axis * 0.6;
}

export const Label = memo(function Label(props: TextProps): ReactElement {
  return (
    <Text
      fill={Colors.secondaryText}
      fontSize={FontSizes.axis}
      fontFamily="sans-serif"
      {...props}
    />
  );
});
