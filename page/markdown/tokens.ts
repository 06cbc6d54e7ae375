import type { MarkedToken, Token } from 'marked';

export function childrenOf(token: Token): Token[] {
  const known = token as MarkedToken;
  if (known.type === 'list') return known.items;
  if (known.type === 'table') {
    return [known.header, ...known.rows].flat().flatMap((cell) => cell.tokens);
  }
  return ('tokens' in known && known.tokens) || [];
}

/** Every token of a type, at any depth, in the order of the text. */
export function tokensOfType<Found extends Token>(tokens: Token[], type: Found['type']): Found[] {
  const found: Found[] = [];
  const visit = (token: Token): void => {
    if (token.type === type) found.push(token as Found);
    childrenOf(token).forEach(visit);
  };
  tokens.forEach(visit);
  return found;
}

/** The words of inline tokens, without their markup. Entities stay as they were typed. */
export function wordsOf(tokens: Token[]): string {
  return tokens
    .map((token) => {
      if (token.type === 'html' || token.type === 'image') return '';
      if ('tokens' in token && token.tokens) return wordsOf(token.tokens);
      return 'text' in token ? (token.text as string) : '';
    })
    .join('');
}
