import type { PageBundle } from '@/core/pageMessages';

/** What each bundle hands to the page. Only types cross here, so none joins the page's script. */
export interface Bundles {
  mermaid: typeof import('mermaid').default;
  maths: { typeset(tex: string, display: boolean): string; css: string };
  highlight: { colour(code: string, language: string): string | null };
  emoji: ReadonlyMap<string, string>;
}

export const arrivalOf = (name: PageBundle): string => `bundle:${name}`;

/** The last thing that a bundle's script does. */
export function provideBundle<Name extends PageBundle>(name: Name, exports: Bundles[Name]): void {
  window.dispatchEvent(new CustomEvent(arrivalOf(name), { detail: exports }));
}
