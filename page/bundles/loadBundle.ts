import type { PageBundle } from '@/core/pageMessages';

import { post } from '../app';
import { arrivalOf, type Bundles } from './provideBundle';

const requests = new Map<PageBundle, Promise<unknown>>();

/** Asks the app for one of the heavy parts, once, and resolves when its script has run. */
export function loadBundle<Name extends PageBundle>(name: Name): Promise<Bundles[Name]> {
  let request = requests.get(name);
  if (!request) {
    request = new Promise((resolve) => {
      window.addEventListener(arrivalOf(name), (event) => resolve((event as CustomEvent).detail));
    });
    requests.set(name, request);
    post({ type: 'needBundle', bundle: name });
  }
  return request as Promise<Bundles[Name]>;
}
