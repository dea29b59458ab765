import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { usePaints } from '../../hooks/usePaints';
import { saveConfig, useSavedStore } from '../../store/savedStore';
import { startNewScan } from '../../store/scanActions';
import { useScanStore } from '../../store/scanStore';
import {
  changeOf,
  draftOf,
  reviewDraft,
  startsNewScan,
  withEdit,
  type Edits,
  type TextField,
} from '../../store/settingsForm';
import { closeSheet } from '../../store/sheetStore';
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
  const [asked, setAsked] = useState<keyof typeof QUESTIONS>();
  const edit = useCallback((change: Edits) => setEdits((it) => withEdit(it, change)), []);
  const measuring = useBiasMeasuring(
    useCallback(
      (measuredConstants) => {
        edit({ measuredConstants });
        setAsked((it) => (it === 'apply' ? undefined : it));
      },
      [edit],
    ),
  );
  const form = useMemo(() => {
    const draft = draftOf(saved, edits, scanned);
    return { draft, edits, edit, review: reviewDraft(draft, saved.lastDevice) };
  }, [saved, scanned, edits, edit]);

  // The frame answers the tap at once, and the sections follow from the top down.
  const paints = usePaints(3);
  const { config, errors } = form.review;
  const [firstFault] = Object.keys(errors) as TextField[];
  const isMeasuring = measuring.progress !== undefined;
  const isNewScan = startsNewScan(edits) || !saved.lastConfig.span;
  const apply = (): void => {
    closeSheet();
    if (config) (isNewScan ? startNewScan : saveConfig)(changeOf(config, edits, saved.lastConfig));
  };
  const dismiss = (): void =>
    isMeasuring || Object.keys(edits).length > 0 ? setAsked('discard') : closeSheet();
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
        disabled={!config}
        onPress={isMeasuring ? () => setAsked('apply') : apply}
      />
    </>
  );
  const question = asked && {
    ...QUESTIONS[asked],
    onNo: () => setAsked(undefined),
    onYes: asked === 'apply' ? apply : closeSheet,
  };
  return (
    <Sheet
      title="Scan settings"
      note={note}
      actions={actions}
      onDismiss={dismiss}
      question={question}
    >
      <FormScroll>
        {paints > 0 && <RangeSection form={form} device={saved.lastDevice} />}
        {paints > 1 && <SmoothingSection form={form} measuring={measuring} />}
        {paints > 2 && <DisplaySection form={form} />}
      </FormScroll>
    </Sheet>
  );
}
