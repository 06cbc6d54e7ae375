import type { ToPage } from '@/core/pageMessages';
import type { Scheme } from '@/theme/tokens';

const root = document.documentElement;

export const currentScheme = (): Scheme => (root.dataset.scheme === 'light' ? 'light' : 'dark');

export function setAppearance(appearance: Extract<ToPage, { type: 'appearance' }>): void {
  root.dataset.scheme = appearance.scheme;
  root.style.setProperty('--text-scale', String(appearance.textScale));
  root.style.setProperty('--bottom-inset', `${appearance.bottomInset}px`);
}
