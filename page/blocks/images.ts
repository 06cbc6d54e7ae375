// The page fetches nothing. An image outside the file is a placeholder until the app hands it in.
import { post } from '../app';
import { create, takePlaceOf } from '../dom';

const fetched = new Map<string, string>();
const imageBehind = new WeakMap<Element, HTMLImageElement>();

function remoteUrl(source: string): URL | null {
  if (!/^(?:https?:)?\/\//i.test(source)) return null;
  try {
    return new URL(source.startsWith('//') ? `https:${source}` : source);
  } catch {
    return null;
  }
}

function placeholderFor(image: HTMLImageElement, source: string, url: URL | null): HTMLElement {
  const fileName = url ? '' : /[^/\\]{0,80}$/.exec(source.slice(0, 2000))?.[0];
  const placeholder = create(
    url ? 'button' : 'span',
    'image',
    create(
      'span',
      '',
      image.alt.trim() || fileName || 'Image',
      ' ',
      create('small', '', url?.host ?? 'Not included in this file'),
    ),
  );
  if (url) placeholder.dataset.url = url.href;
  imageBehind.set(placeholder, image);
  return placeholder;
}

export function frameImages(root: ParentNode): void {
  for (const image of root.querySelectorAll('img')) {
    const source = image.getAttribute('src')?.trim() ?? '';
    if (!image.hasAttribute('alt')) image.alt = '';
    if (/^data:image\//i.test(source)) continue;

    const url = remoteUrl(source);
    const data = url && fetched.get(url.href);
    image.removeAttribute('src');
    if (data) image.src = data;
    else takePlaceOf(image, placeholderFor(image, source, url));
  }
}

function setState(placeholder: Element, state: 'loading' | 'failed', note: string): void {
  placeholder.className = `image ${state}`;
  placeholder.querySelector('small')?.replaceChildren(note);
}

export function askForImage(placeholder: HTMLElement): void {
  const { url } = placeholder.dataset;
  if (!url || placeholder.classList.contains('loading')) return;
  setState(placeholder, 'loading', new URL(url).host);
  post({ type: 'imageTap', url });
}

export function receiveImage(url: string, dataUri: string | null): void {
  for (const placeholder of document.querySelectorAll<HTMLElement>('button.image')) {
    const image = imageBehind.get(placeholder);
    if (!image || placeholder.dataset.url !== url) continue;
    const fail = (): void =>
      setState(placeholder, 'failed', `Couldn't load from ${new URL(url).host}`);
    if (!dataUri) {
      fail();
      continue;
    }
    image.onerror = fail;
    image.onload = () => {
      fetched.set(url, dataUri);
      takePlaceOf(placeholder, image);
    };
    document.adoptNode(image).src = dataUri;
  }
}
