/* eslint-disable @typescript-eslint/no-require-imports -- imports would load megabytes at start-up */
import type { PageBundle } from '@/core/pageMessages';

export const BUNDLES: Record<PageBundle, () => string> = {
  mermaid: () => require('@/generated/mermaid').default,
  maths: () => require('@/generated/maths').default,
  highlight: () => require('@/generated/highlight').default,
  emoji: () => require('@/generated/emoji').default,
};
