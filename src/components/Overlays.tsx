import type { ReactElement } from 'react';
import { useSheetStore } from '../store/sheetStore';
import { AboutSheet } from './AboutSheet';
import { ExportSheet } from './ExportSheet';
import { SettingsSheet } from './SettingsSheet';
import { Toast } from './Toast';

const SHEETS = { settings: SettingsSheet, export: ExportSheet, about: AboutSheet };

/** The open sheet, if any. A sheet is a window of its own, so it then carries the toast. */
export function Overlays(): ReactElement {
  const open = useSheetStore((state) => state.open);
  const Overlay = open ? SHEETS[open] : Toast;
  return <Overlay />;
}
