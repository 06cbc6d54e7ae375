import { nameToEmoji } from 'gemoji';

import { provideBundle } from './provideBundle';

provideBundle('emoji', new Map(Object.entries(nameToEmoji)));
