import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setForeground, startLink } from '../store/analyzerControl';

/** Keeps the link to the analyzer up while the app is on screen. */
export function useAnalyzerLink(): void {
  useEffect(() => {
    setForeground(AppState.currentState !== 'background');
    const stopLink = startLink();
    const subscription = AppState.addEventListener('change', (state) =>
      setForeground(state !== 'background'),
    );
    return () => {
      subscription.remove();
      stopLink();
    };
  }, []);
}
