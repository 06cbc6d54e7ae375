import { useEffect, useEffectEvent } from 'react';

import { isTaskChecked } from '@/core/lines';
import type { Page } from '@/features/shared/page/Page';
import { showFailure } from '@/features/shared/showFailure';
import { showSaved } from '@/features/shared/showSaved';
import { useLibrary } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { showToast } from '@/ui/toast';

/** Stores each tick that the page has shown, and takes back one that could not be stored. */
export function useTicks(page: Page, id: string | undefined, reload: () => void): void {
  const library = useLibrary();
  const { device } = useServices();
  const onStale = useEffectEvent(reload);

  useEffect(() => {
    if (!id) return;
    let isStillShown = true;
    const stopListening = page.on('taskToggle', async ({ line, checked }) => {
      device.haptic('select');
      try {
        const ticked = await library.contents.setTask(id, line, checked);
        if (ticked.outcome !== 'stale') return showSaved(ticked);
        showToast(
          'error',
          "The file changed elsewhere, so that tick wasn't saved. This is its new text.",
        );
        if (isStillShown) onStale();
      } catch (error) {
        showFailure(error);
        // After two failed toggles of one task, `!checked` is not the stored state.
        const storedChecked = await library.contents.read(id).then(
          ({ text }) => isTaskChecked(text, line),
          () => !checked,
        );
        if (isStillShown) page.send({ type: 'setTask', line, checked: storedChecked });
      }
    });
    return () => {
      isStillShown = false;
      stopListening();
    };
  }, [device, id, library, page]);
}
