import mermaid from 'mermaid';

import { provideBundle } from './provideBundle';

provideBundle('mermaid', mermaid);
