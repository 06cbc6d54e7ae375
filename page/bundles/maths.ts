import katex from 'katex';
import css from 'katex/dist/katex.min.css';

import { provideBundle } from './provideBundle';

provideBundle('maths', {
  css,
  typeset: (tex, displayMode) =>
    katex.renderToString(tex, { displayMode, strict: 'ignore', trust: false, maxSize: 10 }),
});
