import type { ExportProgress } from './makePdf';

/** Where each stage ends on the bar. The printer reports nothing until it is done. */
const TEXT_END = 0.3;
const DIAGRAMS_END = 0.8;

export function describeProgress(progress: ExportProgress): { text: string; fraction: number } {
  if (progress.stage === 'printing') return { text: 'Laying out pages', fraction: DIAGRAMS_END };
  if (progress.stage === 'ready') return { text: 'Ready to share', fraction: 1 };

  const { stage, done, total } = progress;
  const share = done / Math.max(total, 1);
  if (stage === 'text') return { text: 'Preparing the text', fraction: share * TEXT_END };
  return {
    text: `Drawing diagram ${(done + 1).toLocaleString()} of ${total.toLocaleString()}`,
    fraction: TEXT_END + share * (DIAGRAMS_END - TEXT_END),
  };
}
