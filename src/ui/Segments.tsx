import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { BAR_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text
                variant="control"
                tone={isChosen ? 'ink' : 'soft'}
                maxFontSizeMultiplier={BAR_TEXT_GROWTH}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.fill },
  segment: { flex: 1, minHeight: size.touch, padding: 3, borderRadius: radius.pill },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { textAlign: 'center' },
}));
