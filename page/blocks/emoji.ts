import { loadBundle } from '../bundles/loadBundle';

/** A shortcode that names no emoji stays as it was typed. */
export async function showEmoji(root: ParentNode): Promise<void> {
  for (const shortcode of root.querySelectorAll('.emoji')) {
    const emoji = (await loadBundle('emoji')).get(shortcode.textContent.slice(1, -1));
    if (emoji) shortcode.textContent = emoji;
  }
}
