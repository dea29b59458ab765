import { create } from 'zustand';
import { shieldFromSecondTap } from './shieldStore';

export type SheetName = 'settings' | 'export' | 'about';

export const useSheetStore = create<{ open?: SheetName }>(() => ({}));

export function openSheet(open: SheetName | undefined): void {
  shieldFromSecondTap();
  useSheetStore.setState({ open });
}

export function closeSheet(): void {
  openSheet(undefined);
}
