import type { ReactElement } from 'react';
import { useSheetStore } from '../store/sheetStore';
import { AboutSheet } from './AboutSheet';
import { ExportSheet } from './ExportSheet';
import { SettingsSheet } from './SettingsSheet';

const SHEETS = { settings: <SettingsSheet />, export: <ExportSheet />, about: <AboutSheet /> };

/** The open sheet, if any. */
export function Overlays(): ReactElement | null {
  const open = useSheetStore((state) => state.open);
  return open ? SHEETS[open] : null;
}
