import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, TSpan, type TextProps } from 'react-native-svg';

import { fonts } from '@/theme/tokens';

/** A font that is loaded at run time has one face, so each look is a family of its own. */
function fontOf({ fontFamily, fontWeight, fontStyle }: TextProps): TextProps {
  if (fontFamily === 'monospace') return { fontFamily: fonts.mono };
  // The app has no italic. The system's is narrower than Inter, so it fits where Inter did.
  if (fontStyle === 'italic') return { fontFamily: 'System, sans-serif', fontWeight, fontStyle };
  return { fontFamily: fontWeight === 'bold' ? fonts.bold : fonts.regular };
}

/** A diagram's `text` element, whose only child is its words. */
export function Label(props: TextProps): ReactElement {
  const { children, inlineSize, fontFamily, fontWeight, fontStyle, ...rest } = props;
  // iOS shapes text without `inlineSize`, and with it over-releases the font on each redraw.
  const usesInlineSize = Platform.OS === 'android' && inlineSize !== undefined;
  return (
    <Text {...rest} {...fontOf({ fontFamily, fontWeight, fontStyle })}>
      {/* Native code reads `inlineSize` only from a span whose child is a bare string. */}
      <TSpan {...(usesInlineSize && { inlineSize })}>{String(children)}</TSpan>
    </Text>
  );
}
