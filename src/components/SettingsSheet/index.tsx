import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { applyConfig } from '../../store/analyzerControl';
import { useSavedStore } from '../../store/savedStore';
import { draftOf, reviewDraft, type Draft, type TextField } from '../../store/settingsForm';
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
  // Only the edits are held, so that untouched fields follow an analyzer that connects meanwhile.
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [isAsking, setIsAsking] = useState(false);
  const edit = useCallback(
    (change: Partial<Draft>) => setEdits((it) => ({ ...it, ...change })),
    [],
  );
  const form = useMemo(() => {
    const draft = { ...draftOf(saved), ...edits };
    return { draft, edit, review: reviewDraft(draft, saved.lastDevice) };
  }, [saved, edits, edit]);

  const { config, errors } = form.review;
  const [firstFault] = Object.keys(errors) as TextField[];
  const apply = (): void => {
    closeSheet();
    if (config) applyConfig(config);
  };
  const dismiss = (): void => (Object.keys(edits).length > 0 ? setIsAsking(true) : closeSheet());
  const actions = (
    <>
      {firstFault && <Note isError>{`Check ${LABELS[firstFault].split(' (')[0]}`}</Note>}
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
    <Sheet title="Scan settings" actions={actions} onDismiss={dismiss} dialog={question}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <RangeSection form={form} device={saved.lastDevice} />
        <SmoothingSection form={form} />
        <DisplaySection form={form} />
      </ScrollView>
    </Sheet>
  );
}
