import { useServices } from '@/services';
import { showToast } from '@/ui/toast';

import { openDiagram } from '../openedDiagram';
import { showFailure } from '../showFailure';
import { confirmLink } from './confirmLink';
import type { Page } from './Page';
import { usePageEvent } from './usePage';

/** Does for the page what it may not do itself: open links, copy, fetch an image, show a diagram. */
export function usePageRequests(page: Page, documentName: string): void {
  const { device, diagnostics } = useServices();

  usePageEvent(page, 'linkTap', async ({ url }) => {
    if (await confirmLink(device, url)) diagnostics.track('link_open', {});
  });

  usePageEvent(page, 'copyCode', ({ text }) => {
    device.haptic('hold');
    diagnostics.track('code_copy', {});
    device.copyText(text).then(() => showToast('done', 'Code copied'), showFailure);
  });

  usePageEvent(page, 'imageTap', async ({ url }) => {
    diagnostics.track('image_load', {});
    page.send({ type: 'image', url, dataUri: await device.fetchImage(url).catch(() => null) });
  });

  usePageEvent(page, 'diagramTap', ({ svg, title }) => openDiagram({ svg, title, documentName }));
  usePageEvent(page, 'diagramError', () => diagnostics.track('diagram_error', {}));
}
