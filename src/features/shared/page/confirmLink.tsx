import type { Device } from '@/core/device';
import { ask } from '@/ui/ask';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';

import { linkDestination } from './linkDestination';

const MAX_SHOWN_LENGTH = 300;

/** Shows where a link really leads, and resolves with whether the person opened it. */
export async function confirmLink(device: Device, link: string): Promise<boolean> {
  const destination = linkDestination(link);
  if (!destination) {
    showToast('note', "This link can't be opened.");
    return false;
  }
  const { url, place, isMail } = destination;
  const answer = await ask({
    title: isMail ? 'Write an email?' : 'Open this link?',
    message: (
      <>
        <Text variant="button">{shorten(place)}</Text>
        {`\n${shorten(url)}`}
      </>
    ),
    answers: [{ label: 'Open', kind: 'primary' }],
  });
  if (!answer) return false;
  device.openLink(url).catch(() => showToast('error', 'No app on this phone can open the link.'));
  return true;
}

function shorten(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
}
