import type { Diagnostics } from '@/core/diagnostics';

/** Records nothing while it is disabled, which it is at first. */
export class MemoryDiagnostics implements Diagnostics {
  events: { name: string; params: object }[] = [];
  errors: unknown[] = [];
  isEnabled = false;

  track(name: string, params: object) {
    if (this.isEnabled) this.events.push({ name, params });
  }

  recordError(error: unknown) {
    if (this.isEnabled) this.errors.push(error);
  }

  setEnabled(enabled: boolean) {
    this.isEnabled = enabled;
  }
}
