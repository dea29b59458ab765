import type { ReactElement } from 'react';
import { useViewStore } from '../store/viewStore';
import { AboutSheet } from './AboutSheet';
import { ExportSheet } from './ExportSheet';
import { SettingsSheet } from './SettingsSheet';

const SHEETS = { settings: <SettingsSheet />, export: <ExportSheet />, about: <AboutSheet /> };

/** The open sheet, if any. */
export function Overlays(): ReactElement | null {
  const sheet = useViewStore((state) => state.sheet);
  return sheet ? SHEETS[sheet] : null;
}
