import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { startNewScan } from '../../store/scanActions';
import { saveConfig, useSavedStore } from '../../store/savedStore';
import { useScanStore } from '../../store/scanStore';
import {
  changeOf,
  draftOf,
  reviewDraft,
  startsNewScan,
  type Draft,
  type TextField,
} from '../../store/settingsForm';
import { closeSheet } from '../../store/sheetStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { Note } from '../Sheet/Note';
import { Question } from '../Sheet/Question';
import { DisplaySection } from './DisplaySection';
import { LABELS } from './form';
import { RangeSection } from './RangeSection';
import { SmoothingSection } from './SmoothingSection';

export function SettingsSheet(): ReactElement {
  const saved = useSavedStore();
  const scanned = useScanStore((state) => state.span);
  // Only the edits are held, so that untouched fields follow an analyzer that connects meanwhile.
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [isAsking, setIsAsking] = useState(false);
  const edit = useCallback(
    (change: Partial<Draft>) => setEdits((it) => ({ ...it, ...change })),
    [],
  );
  const form = useMemo(() => {
    const draft = { ...draftOf(saved, scanned), ...edits };
    return { draft, edit, review: reviewDraft(draft, saved.lastDevice) };
  }, [saved, scanned, edits, edit]);

  const { config, errors } = form.review;
  const [firstFault] = Object.keys(errors) as TextField[];
  const isNewScan = startsNewScan(edits) || !saved.lastConfig.span;
  const apply = (): void => {
    closeSheet();
    if (config) (isNewScan ? startNewScan : saveConfig)(changeOf(config, edits, saved.lastConfig));
  };
  const dismiss = (): void => (Object.keys(edits).length > 0 ? setIsAsking(true) : closeSheet());
  const note = firstFault ? (
    <Note isError>{`Check ${LABELS[firstFault].split(' (')[0]}`}</Note>
  ) : (
    isNewScan && <Note>Apply starts a new scan, with a fresh max hold</Note>
  );
  const actions = (
    <>
      <Action label="Cancel" onPress={closeSheet} />
      <Action label="Apply" mode="contained" disabled={!config} onPress={apply} />
    </>
  );
  const question = isAsking && (
    <Question
      title="Discard your changes?"
      text="They have not been applied."
      noLabel="Keep editing"
      yesLabel="Discard"
      onNo={() => setIsAsking(false)}
      onYes={closeSheet}
    />
  );
  return (
    <Sheet
      title="Scan settings"
      note={note}
      actions={actions}
      onDismiss={dismiss}
      dialog={question}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <RangeSection form={form} device={saved.lastDevice} />
        <SmoothingSection form={form} />
        <DisplaySection form={form} />
      </ScrollView>
    </Sheet>
  );
}
