import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type SheetName = 'settings' | 'export' | 'about';

export interface Asked {
  title: string;
  text: string;
  noLabel: string;
  yesLabel: string;
  onYes: () => void;
}

/** What lies over the main screen. */
interface Views {
  sheet?: SheetName;
  question?: Asked;
  isMenuOpen?: boolean;
  isTableOpen?: boolean;
}

export const useViewStore = create<Views>(() => ({}));

export function openSheet(sheet?: SheetName): void {
  useViewStore.setState({ sheet, question: undefined });
}

export const closeSheet = (): void => openSheet();

export function ask(question: Asked): void {
  // In landscape the keyboard would cover the question.
  Keyboard.dismiss();
  useViewStore.setState({ question });
}

export function closeQuestion(): void {
  useViewStore.setState({ question: undefined });
}
