import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services';

/** While `isActive`, the system's back button calls `onBack` rather than leaving the screen. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const { device } = useServices();
  const intercepts = useIsFocused() && isActive;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (intercepts) return device.interceptBack(() => handleBack());
  }, [device, intercepts]);
}
