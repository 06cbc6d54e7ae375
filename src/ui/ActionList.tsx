import type { ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';
import { panel } from './surfaces';
import { Text } from './Text';

export interface Action {
  label: string;
  glyph: Glyph;
  destructive?: boolean;
  onPress(): void;
}

interface Props {
  actions: readonly Action[];
  onChoose(action: Action): void;
}

/** The items of a menu. */
export function ActionList({ actions, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="menu" bounces={false} style={styles.list}>
      {actions.map((action, index) => (
        <Pressable
          key={action.label}
          role="menuitem"
          onPress={() => onChoose(action)}
          style={({ pressed }) => [
            styles.item,
            index > 0 && styles.ruled,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="row" tone={action.destructive ? 'danger' : 'ink'} style={styles.label}>
            {action.label}
          </Text>
          <Icon glyph={action.glyph} tone={action.destructive ? 'danger' : 'soft'} size={19} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { ...panel(colors, radius.card), flexGrow: 0 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  pressed: { backgroundColor: colors.fill },
  label: { flex: 1 },
}));
