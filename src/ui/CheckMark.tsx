import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon glyph={Check} tone="onSolid" size={15} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  checked: { backgroundColor: colors.solid, borderColor: colors.solid },
}));
