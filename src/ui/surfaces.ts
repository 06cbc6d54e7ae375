import type { ViewStyle } from 'react-native';

import type { Colors } from '@/theme/tokens';

/** The outlined surface of cards, pills, menus and dialogs. */
export function panel(colors: Colors, borderRadius: number): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius,
  };
}

/** The shadow of whatever floats over the content. */
export function lifted(colors: Colors): ViewStyle {
  return { boxShadow: `0 8px 24px ${colors.shadow}` };
}
