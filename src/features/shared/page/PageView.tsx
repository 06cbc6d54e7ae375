import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import html from '@/generated/page';
import { useServices } from '@/services';
import { useTheme } from '@/theme/useTheme';
import { EmptyState } from '@/ui/EmptyState';

import type { PageLifecycle } from './usePage';
import { usePageRequests } from './usePageRequests';

interface Props {
  lifecycle: PageLifecycle;
  label: string;
  documentName: string;
  /** Room to leave under the last line. */
  bottomInset: number;
}

/** The document page, for the Reader and the editor's preview alike. */
export function PageView({ lifecycle, label, documentName, bottomInset }: Props): ReactElement {
  const { WebView } = useServices();
  const { scheme, colors } = useTheme();
  const textScale = useWindowDimensions().fontScale;
  const { page } = lifecycle;

  usePageRequests(page, documentName);
  useLayoutEffect(() => {
    page.send({ type: 'appearance', scheme, textScale, bottomInset });
  }, [bottomInset, page, scheme, textScale]);

  if (lifecycle.hasReachedCrashLimit) {
    return (
      <EmptyState
        glyph={TriangleAlert}
        tone="amber"
        title="Couldn't show this file"
        hint="The phone may be short of memory. Close other apps and try again."
        action={{ label: 'Try again', onPress: lifecycle.restartPage }}
      />
    );
  }
  return (
    <WebView
      key={lifecycle.generation}
      ref={(view) => page.attach(view)}
      html={html}
      label={label}
      background={colors.paper}
      onMessage={page.receive}
      onProcessGone={lifecycle.handleCrash}
    />
  );
}
