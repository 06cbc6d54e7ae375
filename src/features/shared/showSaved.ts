import type { Saved } from '@/library/types';
import { showToast } from '@/ui/toast';

/** Says so when a tick or a Save did not reach the original, and otherwise gives `confirmation`. */
export function showSaved(saved: Saved, confirmation?: string): void {
  if (saved.outcome === 'originalFailed') {
    showToast('error', "Couldn't write to the original file. The app's copy has your change.");
  } else if (saved.outcome === 'savedInCopy' && saved.isFirst) {
    showToast('note', "Changes saved in the app's copy.");
  } else if (confirmation) {
    showToast('done', confirmation);
  }
}
