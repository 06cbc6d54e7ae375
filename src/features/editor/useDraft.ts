import { useCallback, useRef, useState } from 'react';

import { showFailure } from '@/features/shared/showFailure';
import { useDebouncedSave } from '@/features/shared/useDebouncedSave';
import { useLibrary } from '@/features/shared/useLibrary';
import type { Revision } from '@/library/types';

export interface StartingPoint {
  stored: Revision;
  /** Left by a kill. Editing carries on from it. */
  draft: Revision | null;
}

export interface Draft {
  isChanged: boolean;
  baseHash: string;
  text(): string;
  change(text: string): void;
  /** Stores what is waiting, so that no late write brings back a draft that was saved or dropped. */
  flush(): void;
}

/** The text being edited. It is no React state, so that a keystroke renders nothing. */
export function useDraft(id: string, { stored, draft }: StartingPoint): Draft {
  const { drafts } = useLibrary();
  const { text: initialText, baseHash } = draft ?? stored;
  const text = useRef(initialText);
  const [isChanged, setIsChanged] = useState(initialText !== stored.text);

  const keep = useDebouncedSave((latest: string) => {
    const kept =
      latest === stored.text ? drafts.drop(id) : drafts.keep(id, { text: latest, baseHash });
    kept.catch(showFailure);
  });

  return {
    isChanged,
    baseHash,
    text: useCallback(() => text.current, []),
    change(latest) {
      text.current = latest;
      setIsChanged(latest !== stored.text);
      keep(latest);
    },
    flush: keep.flush,
  };
}
