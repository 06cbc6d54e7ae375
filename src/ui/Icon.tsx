import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon(props: Props): ReactElement {
  const { glyph: Shape, tone = 'ink', size = 21, filled } = props;
  const color = useTheme().colors[tone];
  return <Shape aria-hidden size={size} color={color} fill={filled ? color : 'none'} />;
});
