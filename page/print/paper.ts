import { A4, PAGE_MARGIN_MM, PAGE_MARGIN_POINTS } from '@/core/printing';

import { escapeHtml } from '../markdown/html';
import printStyles from './print.css';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const withinMargins = (points: number): number =>
  Math.floor(((points - 2 * PAGE_MARGIN_POINTS) / 72) * 96);

/** The page's styles with their fonts, KaTeX's if the document has maths, and those for print. */
function paperStyles(): string {
  const own = [...document.head.querySelectorAll('style')].map((style) => style.textContent);
  const size = `--paper-width:${withinMargins(A4.width)}px;--paper-height:${withinMargins(A4.height)}px`;
  return `${own.join('')}html{${size}}${printStyles}`;
}

/** A whole static document, for a printer that runs no script and has no base URL. */
export function paperHtml(content: string, title: string, cssMargins: boolean): string {
  const margins = cssMargins ? `@page{margin:${PAGE_MARGIN_MM}mm}` : '';
  return `<!doctype html>
<html data-scheme="light">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<title>${escapeHtml(title)}</title>
<style>${paperStyles()}${margins}</style>
</head>
<body><article><div class="slice">${content}</div></article></body>
</html>`;
}
