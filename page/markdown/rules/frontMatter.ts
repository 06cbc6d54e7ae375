// YAML or TOML front matter, shown as a card. Values are shown as typed, never interpreted.
import { escapeHtml } from '../html';

const FENCED = /^(---|\+\+\+) *\n(?!\n)([^]{1,8000}?)\n(?:\1|\.\.\.) *(?:\n|$)/;
const FIELD = /^["']?([\p{L}\d_$@][^:=]{0,60}?)["']? *(?::(?:\s|$)|=)(.*)/u;
/** A nested value, a list item, a comment, a TOML table or a closing bracket. */
const OTHER_LINE = /^(?:$|\s|- |[#[\]}])/;

/** The front matter that `text` starts with. A file that merely starts with a rule has none. */
export function frontMatterOf(text: string): string | null {
  const [source, , body = ''] = FENCED.exec(text) ?? [];
  const lines = body.split('\n');
  const isData =
    lines.some((line) => FIELD.test(line)) &&
    lines.every((line) => FIELD.test(line) || OTHER_LINE.test(line));
  return source && isData ? source : null;
}

const unquote = (value: string): string => value.trim().replace(/^(["'])(.*)\1$/, '$2');

function readable(value: string): string {
  const inlineList = /^\[([^[\]]*)\]$/.exec(value)?.[1];
  if (inlineList) return inlineList.split(',').map(unquote).join(', ');
  const lines = value.split('\n').map((line) => line.trim());
  if (lines.every((line) => line.startsWith('- '))) {
    return lines.map((line) => unquote(line.slice(2))).join(', ');
  }
  if (/^[>|][+-]?\n/.test(value)) return lines.slice(1).join(value.startsWith('>') ? ' ' : '\n');
  return unquote(value.replace(/^ {1,2}/gm, ''));
}

export function frontMatterHtml(source: string): string {
  const fields: { name: string; value: string }[] = [];
  for (const line of source.trimEnd().split('\n').slice(1, -1)) {
    const [, name, value = line] = FIELD.exec(line) ?? [];
    const last = fields.at(-1);
    if (name || !last) fields.push({ name: name ?? '', value });
    else last.value += `\n${line}`;
  }
  const rows = fields.map(
    ({ name, value }) =>
      `<dt>${escapeHtml(name)}</dt>\n<dd dir="auto">${escapeHtml(readable(value.trim()))}</dd>\n`,
  );
  return `<dl class="front-matter" data-line="0">${rows.join('')}</dl>\n`;
}
