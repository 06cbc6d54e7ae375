import type { Undo } from '@/library/types';
import { showToast } from '@/ui/toast';

import { showFailure } from './showFailure';

export function offerUndo(whatHappened: string, undo: Undo): void {
  showToast('done', whatHappened, { label: 'Undo', onPress: () => undo().catch(showFailure) });
}
