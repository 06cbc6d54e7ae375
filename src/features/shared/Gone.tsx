import { useFocusEffect } from 'expo-router';

import { goBack } from './navigation';

/** Takes the place of a screen whose subject no longer exists, and leaves it. */
export function Gone(): null {
  useFocusEffect(goBack);
  return null;
}
