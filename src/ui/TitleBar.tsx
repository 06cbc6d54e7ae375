import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

import { space } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { BAR_TEXT_GROWTH, Text } from './Text';

/** The head of a pushed screen: a way out, a `BarTitle`, and actions. */
export function TitleBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

interface BarTitleProps extends Pick<TextProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  title: string;
  /** A line of text, or something like a badge. */
  subtitle?: ReactNode;
  centered?: boolean;
}

export function BarTitle({ title, subtitle, centered, ...access }: BarTitleProps): ReactElement {
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: BAR_TEXT_GROWTH,
    style: centered && styles.centered,
  };
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="bar" {...line} {...access}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="detail" tone="faint" {...line}>
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pill>
      <IconButton glyph={ChevronLeft} label="Back" onPress={onPress} />
    </Pill>
  );
}

export function CloseButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pill>
      <IconButton glyph={X} label="Close" onPress={onPress} />
    </Pill>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
});
