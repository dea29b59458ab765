import { useEffect } from 'react';
import { AppState } from 'react-native';
import { liveScan } from '../store/scan/scanOwner';

/** Keeps the link to the analyzer up while the app is on screen. */
export function useAnalyzerLink(): void {
  useEffect(() => {
    const { link } = liveScan();
    link.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      link.setForeground(state !== 'background'),
    );
    return () => {
      subscription.remove();
      link.setForeground(false);
    };
  }, []);
}
