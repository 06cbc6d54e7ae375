import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOLDER_COLORS, type FolderColor } from '@/core/records';
import { radius, size } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Touchable } from '@/ui/Touchable';

import { folderTone } from '../looks';

interface Props {
  value: FolderColor;
  onChange(color: FolderColor): void;
}

export function ColorChoice({ value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.choices}>
      {FOLDER_COLORS.map((color) => {
        const paint = colors[folderTone(color)];
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && { borderColor: paint }]}
          >
            <View style={[styles.swatch, { backgroundColor: paint }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: size.touch,
    height: size.touch,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radius.pill },
});
