import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While its view is up, Android's Back button does this and nothing else. */
export function useBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
