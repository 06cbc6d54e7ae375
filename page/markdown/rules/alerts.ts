// GitHub's alerts, and Obsidian's callouts, which add more names and a title of one's own.
import type { MarkedExtension } from 'marked';

const MARKER = /^\s*\[![a-z]+\]/i;
const TITLE_LINE = /^<p>\[!([a-z]+)\][+-]? *(.*?)(?:\n|<br>|(<\/p>\n))/i;

const NAMES_BY_KIND = Object.entries({
  tip: ['tip', 'hint', 'success', 'check', 'done'],
  important: ['important', 'example'],
  warning: ['warning', 'attention', 'question', 'help', 'faq'],
  caution: ['caution', 'danger', 'error', 'failure', 'fail', 'missing', 'bug'],
});

export const alerts: MarkedExtension = {
  renderer: {
    blockquote({ text, tokens }) {
      if (!MARKER.test(text)) return false;
      const html = this.parser.parse(tokens);
      const [titleLine, marker = '', ownTitle, endsParagraph] = TITLE_LINE.exec(html) ?? [];
      if (!titleLine) return `<blockquote>\n${html}</blockquote>\n`;

      const name = marker.toLowerCase();
      const kind = NAMES_BY_KIND.find(([, names]) => names.includes(name))?.[0] ?? 'note';
      const title = ownTitle || name.charAt(0).toUpperCase() + name.slice(1);
      const body = (endsParagraph ? '' : '<p>') + html.slice(titleLine.length);
      return (
        `<div class="alert ${kind}" role="note">` +
        `<p class="alert-title"><span dir="auto">${title}</span></p>${body}</div>\n`
      );
    },
  },
};
