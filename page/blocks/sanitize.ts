import createPurifier from 'dompurify';

import { AUTHOR_ATTRIBUTES, AUTHOR_TAGS, OWN_ATTRIBUTES, OWN_TAGS } from '../markdown/allowedHtml';

/** What DOMPurify puts before every id and name, as GitHub does, so that none shadows a global. */
export const ANCHOR_PREFIX = 'user-content-';

const purifier = createPurifier();
purifier.setConfig({
  ALLOWED_TAGS: [...AUTHOR_TAGS, ...OWN_TAGS],
  ALLOWED_ATTR: [...AUTHOR_ATTRIBUTES, ...OWN_ATTRIBUTES],
  ALLOW_ARIA_ATTR: false,
  ALLOW_DATA_ATTR: false,
  // The page follows no link. The app decides which it opens.
  ALLOW_UNKNOWN_PROTOCOLS: true,
  SANITIZE_NAMED_PROPS: true,
  RETURN_DOM_FRAGMENT: true,
});

/** The result is still inert: its images do not load until it joins the page. */
export function sanitize(html: string): DocumentFragment {
  return purifier.sanitize(html, { RETURN_DOM_FRAGMENT: true }) ?? new DocumentFragment();
}
