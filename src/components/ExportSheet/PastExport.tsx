import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { formatRange } from '../../services/units';
import { deleteExport, shareExport } from '../../store/exports/exportActions';
import type { ExportRecord } from '../../store/saved/savedState';
import { IconAction } from '../IconAction';
import { Note } from '../Sheet/Note';

interface Props {
  record: ExportRecord;
}

export const SOURCE_NAMES = { trace: 'Current trace', maxhold: 'Max hold' };
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

export const PastExport = memo(function PastExport({ record }: Props): ReactElement {
  const { fileName, source, startHz, stopHz, points, createdAt } = record;
  const facts = [
    source && SOURCE_NAMES[source],
    points > 0 && `${formatRange(startHz, stopHz)} · ${points} points`,
    DATE_FORMAT.format(createdAt),
  ];
  return (
    <View style={styles.row} testID="past-export">
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {fileName}
        </Text>
        <Note>{facts.filter(Boolean).join(' · ')}</Note>
      </View>
      <IconAction
        icon="share-variant"
        label={`Share ${fileName}`}
        onPress={() => shareExport(record)}
      />
      <IconAction
        icon="delete-outline"
        label={`Delete ${fileName}`}
        onPress={() => deleteExport(record)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Layout.rowHeight,
    marginHorizontal: Layout.padding,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Colors.rule,
  },
  words: { flex: 1 },
  name: { fontSize: FontSizes.body, color: Colors.text },
});
