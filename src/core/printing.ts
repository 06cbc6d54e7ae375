export const PAGE_MARGIN_MM = 15;

export interface Printer {
  /** True where the printer sets the margins itself (iOS), so the HTML must set none. */
  readonly setsMargins: boolean;
  /** Prints static HTML on A4 pages, and gives the PDF. Calls must never overlap. */
  print(html: string): Promise<Uint8Array>;
}
