import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listening.remove();
  }, []);
}
