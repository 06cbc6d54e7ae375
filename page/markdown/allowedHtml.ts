// The HTML that a document may use: structure and emphasis, and nothing that acts or restyles.

const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

export const VOID_TAGS = words('br col hr img source wbr');

export const AUTHOR_TAGS = words(`a abbr b bdi bdo big blockquote br caption center cite code col
  colgroup dd del details dfn div dl dt em figcaption figure font h1 h2 h3 h4 h5 h6 hr i img ins
  kbd li mark ol p picture pre q rp rt ruby s samp section small source span strike strong sub
  summary sup table tbody td tfoot th thead time tr tt u ul var wbr`);

export const AUTHOR_ATTRIBUTES = words(`align alt colspan dir height href id lang name open
  reversed rowspan src start title type valign value width`);

/** Only our own rules write these, so that a document cannot forge a task or a diagram. */
export const OWN_TAGS = words('input');
export const OWN_ATTRIBUTES = words('aria-label checked class data-line disabled role');
