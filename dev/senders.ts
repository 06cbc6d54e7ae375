/** How each app's URIs begin on Android. */
const PROVIDERS = {
  WhatsApp: 'content://com.whatsapp.provider.media/item',
  Telegram: 'content://org.telegram.messenger.provider/media',
  Drive: 'content://com.google.android.apps.docs.storage/document',
  Downloads: 'content://com.android.providers.downloads.documents/document',
  Mail: 'content://com.google.android.gm.sapi/message_attachment_external',
};

export type Sender = keyof typeof PROVIDERS;

export const SENDERS = Object.keys(PROVIDERS) as Sender[];

export function uriFrom(sender: Sender): string {
  return `${PROVIDERS[sender]}/${crypto.randomUUID()}`;
}
