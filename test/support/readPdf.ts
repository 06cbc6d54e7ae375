/** A run of text, in points from the page's top left corner. */
export interface PdfText {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
}

export interface PdfPage {
  width: number;
  height: number;
  runs: PdfText[];
  text: string;
  links: string[];
  /** Every colour that something is filled with, as `#rrggbb`. */
  fills: string[];
  bitmaps: number;
}

export async function readPdf(bytes: Uint8Array): Promise<{ title: string; pages: PdfPage[] }> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: PdfPage[] = [];

  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const { fnArray, argsArray } = await page.getOperatorList();
    const calls = (operator: number) => argsArray.filter((_, index) => fnArray[index] === operator);
    pages.push({
      width,
      height,
      runs: items
        .filter(({ str }) => str.trim())
        .map(({ str, transform: [, , , , x, y], ...box }) => ({
          text: str,
          left: x,
          right: x + box.width,
          baseline: height - y,
          size: box.height,
        })),
      text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
      links: (await page.getAnnotations()).map(({ url, dest }) => url ?? `#${dest}`),
      fills: calls(OPS.setFillRGBColor).map((rgb) => `#${Buffer.from(rgb).toString('hex')}`),
      bitmaps: calls(OPS.paintImageXObject).length,
    });
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  return { title: (info as { Title: string }).Title, pages };
}
