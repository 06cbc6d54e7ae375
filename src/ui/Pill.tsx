import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { panel } from './surfaces';

/** Gathers icon buttons on one rounded surface. */
export function Pill({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().pill}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  pill: { ...panel(colors, radius.pill), flexDirection: 'row', alignItems: 'center' },
}));
