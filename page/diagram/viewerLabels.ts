// Natively, spans that share a line are each centred on their own, blank ones are dropped and
// `dominant-baseline` is ignored. So each run of a label becomes a `text` of its own, standing
// where the browser put it.
import { create, fillOf, transformOf, type Attributes } from './viewerPaint';

/** Android draws letter by letter, which suits only scripts whose letters stand alone. */
const NEEDS_SHAPING =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Common}\p{sc=Inherited}]/u;

/** How far below the baseline each line runs, in ems. */
const DECORATIONS = { underline: 0.12, 'line-through': -0.3 };

interface Extent {
  left: number;
  width: number;
  baseline: number;
}

/** Gives every piece of text an element of its own, which can then be measured. */
function runsOf(label: SVGTextElement): SVGTextContentElement[] {
  const pieces = [label, ...label.querySelectorAll('tspan, a')]
    .flatMap((holder) => [...holder.childNodes])
    .filter((node) => node instanceof Text && node.data.trim());
  return pieces.map((piece) => {
    const run = create('tspan', {}) as SVGTSpanElement;
    piece.replaceWith(run);
    run.append(piece);
    return run;
  });
}

/** Of the run's words, without the spaces around them. */
function extentOf(run: SVGTextContentElement): Extent {
  const text = run.textContent;
  const count = run.getNumberOfChars();
  const length = Math.min(text.trim().length, count);
  const first = Math.min(text.search(/\S/), count - length);
  const boxes = Array.from({ length }, (_, index) => run.getExtentOfChar(first + index));
  const left = Math.min(...boxes.map((box) => box.x));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  return { left, width: right - left, baseline: run.getStartPositionOfChar(first).y };
}

function placement(words: string, anchor: string, { left, width }: Extent): Attributes {
  // `inline-size` hands the text to the system's own layout. The slack keeps it on one line.
  if (NEEDS_SHAPING.test(words)) return { x: left, 'inline-size': width * 1.06 + 2 };
  // The anchor stays, so that a label is still centred if the phone draws it in another font.
  const share = anchor === 'middle' ? 0.5 : Number(anchor === 'end');
  return { x: left + width * share, 'text-anchor': anchor };
}

function convertRun(run: SVGTextContentElement, transform: Attributes, drop: number): Element[] {
  const style = getComputedStyle(run);
  const size = parseFloat(style.fontSize);
  const words = run.textContent.trim();
  const extent = extentOf(run);
  const baseline = extent.baseline + drop;
  const look = { ...fillOf(run), ...transform };

  const text = create(
    'text',
    {
      ...placement(words, style.textAnchor, extent),
      y: baseline,
      'font-size': size,
      'letter-spacing': parseFloat(style.letterSpacing) || null,
      'font-family': style.fontFamily.includes('monospace') && 'monospace',
      'font-weight': Number(style.fontWeight) > 500 && 'bold',
      'font-style': style.fontStyle !== 'normal' && 'italic',
      ...look,
    },
    [words],
  );
  const lines = Object.entries(DECORATIONS)
    .filter(([name]) => run.closest(`[text-decoration~="${name}"]`))
    .map(([, ems]) => {
      const y = baseline + ems * size;
      return create('rect', { x: extent.left, y, width: extent.width, height: size / 14, ...look });
    });
  return [text, ...lines];
}

/** Puts the label on the ordinary baseline, and gives how far below that it really stands. */
function resetBaseline(label: SVGTextElement): number {
  if (getComputedStyle(label).dominantBaseline === 'auto') return 0;
  const top = label.getBBox().y;
  label.style.dominantBaseline = 'alphabetic';
  return top - label.getBBox().y;
}

export function viewerLabels(label: SVGTextElement): Element[] {
  const transform = transformOf(label);
  const drop = resetBaseline(label);
  return runsOf(label)
    .filter((run) => run.getNumberOfChars() > 0)
    .flatMap((run) => convertRun(run, transform, drop));
}
