/** In whole points, which is all that Android takes. */
export const A4 = { width: 595, height: 842 } as const;

export const PAGE_MARGIN_MM = 15;
export const PAGE_MARGIN_POINTS = (PAGE_MARGIN_MM / 25.4) * 72;

export interface Printer {
  /** True where the printer sets the margins itself (iOS), so the HTML must set none. */
  readonly setsMargins: boolean;
  /** Prints static HTML on A4 pages, and gives the PDF. Calls must never overlap. */
  print(html: string): Promise<Uint8Array>;
}
