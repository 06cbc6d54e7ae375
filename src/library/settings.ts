import type { Settings } from '@/core/records';

import type { Context } from './context';

export async function changeSettings(
  { ledger, diagnostics }: Context,
  change: Partial<Settings>,
): Promise<void> {
  let isNewTheme = false;
  await ledger.save(({ settings }) => {
    isNewTheme = change.theme !== settings.theme;
    return { settings: { ...settings, ...change } };
  });
  if (change.theme && isNewTheme) diagnostics.track('theme_change', { theme: change.theme });
}

/** Diagnostics are on only while the stored setting is known, and says so. */
export function obeyDiagnosticsSetting({ ledger, diagnostics }: Context): void {
  let applied: boolean | undefined;
  ledger.store.subscribe(({ status, settings }) => {
    if (status !== 'ready' || settings.diagnosticsEnabled === applied) return;
    applied = settings.diagnosticsEnabled;
    diagnostics.setEnabled(applied);
  });
}

/** The mark is stored first, so that no install is ever counted twice. */
export async function countInstall(context: Context): Promise<void> {
  await changeSettings(context, { installCounted: true });
  context.diagnostics.track('app_installed', {});
}
