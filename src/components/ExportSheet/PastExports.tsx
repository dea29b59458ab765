import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { formatRange } from '../../services/units';
import { deleteExport, shareExport } from '../../store/exports/exportActions';
import type { ExportRecord } from '../../store/saved/savedState';
import { useSavedStore } from '../../store/saved/savedStore';
import { IconAction } from '../IconAction';
import { Note } from '../Sheet/Note';
import { Section } from '../Sheet/Section';

export const SOURCE_NAMES = { trace: 'Current trace', maxhold: 'Max hold' };
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

const PastExport = memo(function PastExport(record: ExportRecord): ReactElement {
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

export function PastExports({ rows }: { rows: number }): ReactElement {
  const records = useSavedStore((state) => state.exports);
  const shown = records.slice(0, rows).map((it) => <PastExport key={it.id} {...it} />);
  const none = <Note>None yet. Exported files are listed here.</Note>;
  return <Section title="Past exports">{shown.length > 0 ? <View>{shown}</View> : none}</Section>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Layout.rowHeight,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Colors.rule,
  },
  words: { flex: 1 },
  name: { fontSize: FontSizes.body, color: Colors.text },
});
