import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { panel } from './surfaces';

/** A card of free content. A card of rows needs none: see `Row`. */
export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: { ...panel(colors, radius.card), gap: space.m, padding: space.l },
}));
