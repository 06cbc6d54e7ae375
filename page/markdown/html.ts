const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? character);
}

/** Text that is shown as it was typed. */
export function plainHtml(text: string): string {
  return `<p class="plain">${escapeHtml(text)}</p>\n`;
}

/** Renders `text` as a code block that wraps and has no syntax highlighting. */
export function renderPlainCode(text: string): string {
  return `<pre class="plain">${escapeHtml(text)}</pre>\n`;
}

/** Adds attributes to the element that `html` starts with, if it starts with one. */
export function withAttributes(html: string, attributes: string): string {
  return html.replace(/^\s*<[a-z][a-z\d]*/i, (opening) => `${opening} ${attributes}`);
}
