import { describeFailure } from '@/core/failure';
import { showToast } from '@/ui/toast';

export function showFailure(error: unknown): void {
  showToast('error', describeFailure(error));
}
