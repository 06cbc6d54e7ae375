import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import type { Overlay } from './overlays';
import { Popup } from './Popup';
import { lifted, panel } from './surfaces';
import { Text } from './Text';

/** The longest label, at normal text size, that fits beside Cancel on a small phone. */
const SIDE_BY_SIDE_LETTERS = 8;

interface Props {
  overlay: Overlay;
  title: string;
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  sticky?: boolean;
  onShow?(): void;
  children?: ReactNode;
}

export function Dialog(props: Props): ReactElement {
  const { overlay, title, actions, cancelLabel = 'Cancel', sticky, onShow, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const sideBySide =
    actions.length === 1 &&
    actions.every(({ label }) => label.length * fontScale <= SIDE_BY_SIDE_LETTERS);
  const buttons = [...actions, { label: cancelLabel, onPress: () => overlay.close() }];
  return (
    <Popup overlay={overlay} label={title} dimmed sticky={sticky} onShow={onShow}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.stage, { paddingTop: top }]}
      >
        <View style={styles.dialog}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="always"
            bounces={false}
          >
            <Text role="heading" variant="sheet">
              {title}
            </Text>
            {children}
            <View style={[styles.buttons, sideBySide && styles.sideBySide]}>
              {buttons.map((button) => (
                <Button key={button.label} {...button} style={sideBySide && styles.half} />
              ))}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Popup>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
  dialog: {
    ...panel(colors, radius.dialog),
    ...lifted(colors),
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    marginVertical: space.s,
  },
  content: { gap: space.m, padding: 19 },
  buttons: { gap: 10, marginTop: space.xs },
  sideBySide: { flexDirection: 'row-reverse' },
  half: { flex: 1, paddingHorizontal: space.s },
}));
