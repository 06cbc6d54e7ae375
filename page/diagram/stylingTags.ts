/** Mermaid 13 would show these tags as text. An unclosed one, as in `List<span>`, is text. */
const STYLING_TAG = /<(code|small|big|span|font|div|center|p)\b[^<>\n]*>(.{0,500}?)<\/\1>/gi;

export function withoutStylingTags(source: string): string {
  return source.replace(STYLING_TAG, (_, tag: string, inside: string, at: number) => {
    const startsLine = /^(div|p)$/i.test(tag) && !/["[(]/.test(source[at - 1] ?? '"');
    return (startsLine ? '<br>' : '') + withoutStylingTags(inside);
  });
}
