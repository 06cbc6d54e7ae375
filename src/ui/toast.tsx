import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { motion, radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { lifted, panel } from './surfaces';
import { Text } from './Text';
import type { TileLook } from './Tile';
import { Touchable } from './Touchable';

const LOOKS = {
  done: { glyph: CircleCheck, tone: 'green' },
  note: { glyph: Info, tone: 'accent' },
  error: { glyph: CircleAlert, tone: 'danger' },
} satisfies Record<string, TileLook>;

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;
/** Clears the tab bar and the floating bar. */
const BOTTOM_OFFSET = 76;
const ANIMATION = { enter: FadeIn.duration(motion.short), exit: FadeOut.duration(motion.short) };

interface Props {
  kind: keyof typeof LOOKS;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Replaces any toast that is showing. */
export function showToast(kind: Props['kind'], message: string, action?: Props['action']): void {
  const duration = action || kind === 'error' ? READ_AND_ACT_MS : GLANCE_MS;
  toast.custom(<Toast kind={kind} message={message} action={action} />, { duration });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(bottom + BOTTOM_OFFSET, keyboardHeight + space.l)}
      visibleToasts={1}
      // That overlay would hide the rest of the screen from VoiceOver.
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      animation={ANIMATION}
    />
  );
}

function Toast({ kind, message, action }: Props): ReactElement {
  const styles = useStyles();

  function act(): void {
    toast.dismiss();
    action?.onPress();
  }

  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={styles.toast}>
      <View>
        <Icon {...LOOKS[kind]} size={18} />
      </View>
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="control">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    ...panel(colors, radius.dialog),
    ...lifted(colors),
    backgroundColor: colors.raised,
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.l,
  },
  message: { flexShrink: 1, paddingVertical: space.m, fontSize: 14, lineHeight: 20 },
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
