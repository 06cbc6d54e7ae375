// Where a diagram stands on the stage. Positions count from the stage's middle, as transforms do.
import { space } from '@/theme/tokens';

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

/** A diagram of two boxes would look absurd if it filled the screen. */
const MAX_ENLARGEMENT = 1.6;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The zoom and the pan. */
export interface Camera extends Point {
  scale: number;
}

export const WHOLE_DIAGRAM: Camera = { scale: MIN_SCALE, x: 0, y: 0 };

/** The diagram at 1×. */
export interface Framing {
  stage: Size;
  drawing: Size;
  /** Points on screen for each unit of the drawing. */
  fit: number;
  /** How far the diagram's middle is above the stage's. */
  lift: number;
}

/** Fits the drawing in the stage, above the `footer` that controls float in. */
export function frame(drawing: Size, stage: Size, footer: number): Framing {
  const width = Math.max(stage.width - 2 * space.l, 1);
  const height = Math.max(stage.height - footer, 1);
  const fit = Math.min(width / drawing.width, height / drawing.height, MAX_ENLARGEMENT);
  return { stage, drawing, fit, lift: footer / 2 };
}

/** An edge may come in as far as where it stands at 1×, so the diagram can never be lost. */
export function panLimits(
  { drawing, fit, lift }: Framing,
  scale: number,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const growth = scale - 1;
  const halfWidth = (drawing.width * fit) / 2;
  const halfHeight = (drawing.height * fit) / 2;
  return {
    x: [-halfWidth * growth, halfWidth * growth],
    y: [(lift - halfHeight) * growth, (lift + halfHeight) * growth],
  };
}

/** The rectangle of the drawing that fills the stage. */
export function viewBoxOf({ stage, drawing, fit, lift }: Framing, { scale, x, y }: Camera): string {
  const zoom = fit * scale;
  const left = drawing.width / 2 - (stage.width / 2 + x) / zoom;
  const top = drawing.height / 2 - (stage.height / 2 + y - lift * scale) / zoom;
  return [left, top, stage.width / zoom, stage.height / zoom].map((n) => n.toFixed(3)).join(' ');
}
