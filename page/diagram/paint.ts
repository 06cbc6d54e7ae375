// Colour sums, done by a canvas because it reads every colour that CSS has.

export interface Coat {
  color: string;
  opacity: number;
}

let canvas: CanvasRenderingContext2D | null = null;

/** The colour that coats make, painted from first to last: `#rrggbb`, with `aa` if see-through. */
export function paint(...coats: (Coat | string)[]): string {
  canvas ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('There is no canvas to mix colours on.');
  canvas.clearRect(0, 0, 1, 1);
  for (const coat of coats) {
    canvas.fillStyle = typeof coat === 'string' ? coat : coat.color;
    canvas.globalAlpha = typeof coat === 'string' ? 1 : coat.opacity;
    canvas.fillRect(0, 0, 1, 1);
  }
  const { data } = canvas.getImageData(0, 0, 1, 1);
  const channels = [...data.subarray(0, data[3] === 255 ? 3 : 4)];
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** False for `none`, and for a gradient. */
export const isColor = (computedPaint: string): boolean => !/^(none|url)/.test(computedPaint);

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The WCAG contrast ratio of two hex colours. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
