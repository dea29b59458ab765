import { useCallback, useState, type ReactElement } from 'react';
import { saveConfig, useSavedStore } from '../../store/saved/savedStore';
import { startNewScan } from '../../store/scan/scanActions';
import { useScanStore } from '../../store/scan/scanStore';
import {
  draftOf,
  reviewDraft,
  startsNewScan,
  withEdit,
  type Edits,
  type TextField,
} from '../../store/settingsForm';
import { ask, closeQuestion, closeSheet, useViewStore } from '../../store/views/viewStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { FormScroll } from '../Sheet/FormScroll';
import { Note } from '../Sheet/Note';
import { DisplaySection } from './DisplaySection';
import { LABELS } from './form';
import { RangeSection } from './RangeSection';
import { SmoothingSection } from './SmoothingSection';
import { useBiasMeasuring } from './useBiasMeasuring';

const QUESTIONS = {
  discard: {
    title: 'Discard your changes?',
    text: 'They have not been applied.',
    noLabel: 'Keep editing',
    yesLabel: 'Discard',
    onYes: closeSheet,
  },
  apply: {
    title: 'Apply without the measurement?',
    text: 'Measure has not finished, and its result would be lost.',
    noLabel: 'Keep measuring',
    yesLabel: 'Apply without it',
  },
};

export function SettingsSheet(): ReactElement {
  const saved = useSavedStore();
  const scanned = useScanStore((state) => state.span);
  // Only the edits are held, so that untouched fields follow an analyzer that connects meanwhile.
  const [edits, setEdits] = useState<Edits>({});
  const edit = useCallback((change: Edits) => setEdits((it) => withEdit(it, change)), []);
  const measuring = useBiasMeasuring(
    useCallback(
      (measuredConstants) => {
        edit({ measuredConstants });
        if (useViewStore.getState().question?.title === QUESTIONS.apply.title) closeQuestion();
      },
      [edit],
    ),
  );
  const device = saved.lastDevice;
  const draft = draftOf(saved, edits, scanned);
  const form = { draft, edits, edit, device, measuring, review: reviewDraft(draft, edits, device) };

  const { change, errors } = form.review;
  const [firstFault] = Object.keys(errors) as TextField[];
  const isMeasuring = measuring.progress !== undefined;
  const isNewScan = startsNewScan(edits);
  const apply = (): void => {
    closeSheet();
    if (change) (isNewScan ? startNewScan : saveConfig)(change);
  };
  const dismiss = (): void =>
    isMeasuring || Object.keys(edits).length > 0 ? ask(QUESTIONS.discard) : closeSheet();
  const note = firstFault ? (
    <Note isError isCompact>{`Check ${LABELS[firstFault].split(' (')[0]}`}</Note>
  ) : (
    isNewScan && scanned && <Note isCompact>Apply starts a new scan, with a fresh max hold</Note>
  );
  const actions = (
    <>
      <Action label="Cancel" onPress={closeSheet} />
      <Action
        label="Apply"
        mode="contained"
        disabled={!change}
        onPress={isMeasuring ? () => ask({ ...QUESTIONS.apply, onYes: apply }) : apply}
      />
    </>
  );
  return (
    <Sheet title="Scan settings" note={note} actions={actions} onDismiss={dismiss}>
      <FormScroll>
        <RangeSection form={form} />
        <SmoothingSection form={form} />
        <DisplaySection form={form} />
      </FormScroll>
    </Sheet>
  );
}
