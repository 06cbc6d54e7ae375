import { detectSource } from '@/core/sources';

test.each([
  ['content://com.whatsapp.provider.media/item/1', 'whatsapp'],
  ['content://com.whatsapp.w4b.provider.media/item/1', 'whatsapp'],
  ['content://10@com.whatsapp.provider.media/item/1', 'whatsapp'],
  ['content://org.telegram.messenger.web.provider/media/Download/a.md', 'telegram'],
  ['content://org.thunderdog.challegram.provider/a.md', 'telegram'],
  ['content://com.google.android.apps.docs.storage.legacy/enc%3D1', 'drive'],
  ['content://com.android.providers.downloads.documents/document/7', 'downloads'],
  ['content://downloads/all_downloads/7', 'downloads'],
  ['content://media/external/downloads/7', 'downloads'],
  ['content://com.sec.android.app.myfiles.FileProvider/0/Download/a.md', 'downloads'],
  ['content://com.google.android.apps.nbu.files.provider/1/0%2FDownload%2F100%.md', 'downloads'],
  ['content://com.google.android.apps.nbu.files.provider/1/0%2FMusic%2Fa.md', 'other'],
  ['content://com.android.externalstorage.documents/document/primary%3Aa.md', 'documents'],
  ['content://com.google.android.gm.sapi/me@example.com/Download/a.md', 'other'],
  ['content://com.whatsapplike.provider/a.md', 'other'],
  ['content://com.example.files/me@com.whatsapp.provider.media/a.md', 'other'],
  ['file:///private/var/Documents/Inbox/a.md', 'other'],
  ['', 'other'],
])('%s is from %s', (uri, source) => {
  expect(detectSource(uri)).toBe(source);
});
