import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

/** Lays its children side by side, and wraps where they do not fit. */
export function Row({
  children,
  isCentred,
}: Pick<Props, 'children'> & { isCentred?: boolean }): ReactElement {
  return <View style={[styles.row, isCentred && styles.centred]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: Layout.gap, paddingHorizontal: Layout.padding, paddingVertical: Layout.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap },
  title: { fontSize: 16, fontWeight: 'bold' },
  rule: { flex: 1, height: 2, backgroundColor: Colors.page },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: Layout.padding,
    rowGap: Layout.gap,
  },
  centred: { alignItems: 'center' },
});
