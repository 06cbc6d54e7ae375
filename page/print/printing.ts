// Turns the whole document into static HTML for the printer, away from what the person sees.
import type { PrintProgress, ToPage } from '@/core/pageMessages';

import { post } from '../app';
import { drawSlice, enrich } from '../blocks/drawSlice';
import { drawFigure, figuresIn } from '../blocks/figures';
import { create } from '../dom';
import { nextTask } from '../schedule';
import { indexed } from '../view/opening';
import { mayNotFit } from './fitToPaper';
import { joinPieces } from './joinPieces';
import { keepTogether } from './keepTogether';
import { makeStatic } from './makeStatic';
import { paperHtml } from './paper';
import { openProof } from './proof';

const REPORT_EVERY_MS = 50;
const BLOCKS_A_PROOF = 20;
/** Brings a diagram's labels to the size of a table's text. */
const DIAGRAM_SCALE = 0.85;

/** Reports progress, lets messages through, and throws once the job is cancelled. */
type Step = (progress: PrintProgress) => Promise<void>;

let currentJob: number | null = null;

function stepsOf(job: number): Step {
  let reportedAt = -Infinity;
  return async (progress) => {
    if (progress.stage === 'diagrams' || performance.now() - reportedAt > REPORT_EVERY_MS) {
      post({ type: 'printProgress', job, progress });
      await nextTask();
      reportedAt = performance.now();
    }
    if (currentJob !== job) throw new Error('The print was cancelled.');
  };
}

/** The first half of the text's progress. */
async function drawText(step: Step): Promise<Element> {
  const index = await indexed();
  const content = create('div', '');
  for (const [done, slice] of [...index.slices].entries()) {
    await step({ stage: 'text', done, total: 2 * index.slices.length });
    const drawn = drawSlice(slice, index);
    await enrich(drawn);
    makeStatic(drawn);
    content.append(drawn);
  }
  joinPieces(content);
  keepTogether(content);
  return content;
}

/** The second half. */
async function fitText(content: Element, step: Step): Promise<void> {
  const blocks = [...content.children].filter(mayNotFit);
  if (blocks.length === 0) return;
  const proof = openProof();
  try {
    for (let done = 0; done < blocks.length; done += BLOCKS_A_PROOF) {
      await step({ stage: 'text', done: blocks.length + done, total: 2 * blocks.length });
      await proof.fit(blocks.slice(done, done + BLOCKS_A_PROOF));
    }
  } finally {
    proof.close();
  }
}

async function drawDiagrams(content: Element, step: Step): Promise<void> {
  const figures = figuresIn(content);
  for (const [done, figure] of figures.entries()) {
    await step({ stage: 'diagrams', done, total: figures.length });
    await drawFigure(figure, 'light');
    makeStatic(figure);
    const svg = figure.querySelector('svg');
    for (const side of ['width', 'height'] as const) {
      svg?.setAttribute(side, String(svg[side].baseVal.value * DIAGRAM_SCALE));
    }
  }
}

export async function print({
  job,
  title,
  cssMargins,
}: Extract<ToPage, { type: 'print' }>): Promise<void> {
  currentJob = job;
  const step = stepsOf(job);
  try {
    const content = await drawText(step);
    await fitText(content, step);
    await drawDiagrams(content, step);
    if (currentJob !== job) return;
    post({ type: 'printReady', job, html: paperHtml(content.innerHTML, title, cssMargins) });
  } catch {
    if (currentJob === job) post({ type: 'printFailed', job });
  }
}

export function cancelPrint(job: number): void {
  if (currentJob === job) currentJob = null;
}
