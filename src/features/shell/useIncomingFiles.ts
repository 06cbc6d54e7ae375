import { useEffect, useEffectEvent } from 'react';

import type { ExternalFile } from '@/core/files';
import { newVisit, type ReaderParams } from '@/features/shared/navigation';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { dismissOverlay } from '@/ui/overlays';
import { showToast } from '@/ui/toast';

import { readerKey, useRootStack, type RootStack } from './useRootStack';

/** A file that takes longer, such as one still in the cloud, is awaited in the Reader. */
const PATIENCE_MS = 120;

/** Takes in each file that another app hands over, and opens it. */
export function useIncomingFiles(): void {
  const stack = useRootStack();
  const library = useLibrary();
  const { incomingFiles } = useServices();

  const receive = useEffectEvent(async (file: ExternalFile) => {
    dismissOverlay();
    // The page loads while the file is read.
    if (!readerKey(stack)) stack.preload('reader', {});
    const impatience = setTimeout(() => {
      if (!readerParams(stack)) showReader(stack, {});
    }, PATIENCE_MS);
    try {
      const { document, isEditedCopy } = await library.intake.receive(file);
      showReader(stack, { id: document.id, visit: newVisit() });
      if (isEditedCopy) showToast('note', 'Showing your edited copy');
    } catch (error) {
      const reader = readerParams(stack);
      if (reader && !reader.id) stack.popToTop();
      showFailure(error);
    } finally {
      clearTimeout(impatience);
    }
  });

  useEffect(() => incomingFiles.subscribe((file) => receive(file)), [incomingFiles]);
}

/** Undefined when no Reader is open. */
function readerParams(stack: RootStack): ReaderParams | undefined {
  return stack.getState().routes.find(({ name }) => name === 'reader')?.params;
}

/** Leaves just the Library behind the Reader, and keeps the Reader's loaded page. */
function showReader(stack: RootStack, params: ReaderParams): void {
  const [tabs] = stack.getState().routes;
  stack.reset({
    index: 1,
    routes: [
      { name: '(tabs)', key: tabs?.key, state: { routes: [libraryTab(tabs?.state?.routes)] } },
      { name: 'reader', key: readerKey(stack), params },
    ],
  });
}

function libraryTab(tabs: readonly { name: string; key?: string }[] = []): {
  name: string;
  key?: string;
} {
  return { name: 'index', key: tabs.find(({ name }) => name === 'index')?.key };
}
