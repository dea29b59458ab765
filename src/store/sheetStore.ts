import { create } from 'zustand';

export type SheetName = 'settings' | 'export' | 'about';

export const useSheetStore = create<{ open?: SheetName }>(() => ({}));

export function openSheet(open: SheetName): void {
  useSheetStore.setState({ open });
}

export function closeSheet(): void {
  useSheetStore.setState({ open: undefined });
}
