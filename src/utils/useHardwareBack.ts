import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `onBack` is defined, Android's back button calls it instead of leaving the focused screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const isActive =
    isFocused && onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    const subscription = isActive
      ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
      : undefined;
    return () => subscription?.remove();
  }, [isActive]);
}
