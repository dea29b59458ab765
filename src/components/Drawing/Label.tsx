import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { FontSizes } from '../../constants/Layout';

interface Props {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color?: string;
  children: string;
}

/** A generous guess, for keeping labels apart. */
export function labelWidth(text: string): number {
  return text.length * FontSizes.axis * 0.6;
}

export const Label = memo(function Label({
  x,
  y,
  anchor,
  color = Colors.secondaryText,
  children,
}: Props): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color}
      fontSize={FontSizes.axis}
      fontFamily="sans-serif"
    >
      {children}
    </Text>
  );
});
