import hljs from 'highlight.js/lib/common';
import dart from 'highlight.js/lib/languages/dart';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import dos from 'highlight.js/lib/languages/dos';
import elixir from 'highlight.js/lib/languages/elixir';
import groovy from 'highlight.js/lib/languages/groovy';
import haskell from 'highlight.js/lib/languages/haskell';
import http from 'highlight.js/lib/languages/http';
import latex from 'highlight.js/lib/languages/latex';
import matlab from 'highlight.js/lib/languages/matlab';
import nginx from 'highlight.js/lib/languages/nginx';
import powershell from 'highlight.js/lib/languages/powershell';
import protobuf from 'highlight.js/lib/languages/protobuf';
import scala from 'highlight.js/lib/languages/scala';

import { provideBundle } from './provideBundle';

const MORE_LANGUAGES = {
  dart,
  dockerfile,
  dos,
  elixir,
  groovy,
  haskell,
  http,
  latex,
  matlab,
  nginx,
  powershell,
  protobuf,
  scala,
};

for (const [name, language] of Object.entries(MORE_LANGUAGES)) {
  hljs.registerLanguage(name, language);
}
hljs.registerAliases(['vue', 'svelte'], { languageName: 'xml' });

provideBundle('highlight', {
  colour: (code, language) =>
    hljs.getLanguage(language)
      ? hljs.highlight(code, { language, ignoreIllegals: true }).value
      : null,
});
