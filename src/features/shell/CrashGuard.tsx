import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services';

import { TroubleScreen } from './TroubleScreen';

interface Props extends Pick<Services, 'device' | 'diagnostics'> {
  children: ReactNode;
}

interface State {
  crash: 'inRender' | 'elsewhere' | null;
}

/** Records errors that nothing caught, and lets the person carry on. */
export class CrashGuard extends Component<Props, State> {
  override state: State = { crash: null };
  private stopWatching?: () => void;

  static getDerivedStateFromError(): State {
    return { crash: 'inRender' };
  }

  override componentDidCatch(error: unknown): void {
    this.props.diagnostics.recordError(error);
    this.props.device.hideSplash();
  }

  override componentDidMount(): void {
    this.stopWatching = this.props.device.watchUncaughtErrors((error, isFatal) => {
      this.props.diagnostics.recordError(error);
      if (isFatal) this.setState(({ crash }) => ({ crash: crash ?? 'elsewhere' }));
    });
  }

  override componentWillUnmount(): void {
    this.stopWatching?.();
  }

  override render(): ReactNode {
    const { crash } = this.state;
    return (
      <>
        {/* Screens that can still render stay mounted, with whatever was typed in them. */}
        <View aria-hidden={crash !== null} style={{ flex: 1 }}>
          {crash !== 'inRender' && this.props.children}
        </View>
        {crash && (
          <TroubleScreen
            title="Something went wrong"
            hint="Your files are still in your library."
            action={{ label: 'Carry on', onPress: () => this.setState({ crash: null }) }}
          />
        )}
      </>
    );
  }
}
