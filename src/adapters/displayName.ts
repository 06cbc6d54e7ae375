import { requireNativeModule } from 'expo';
import { Paths } from 'expo-file-system';

/** modules/display-name, which only Android has. */
interface DisplayNameModule {
  query(uri: string): Promise<string | null>;
}

/**
 * What a file or folder is called, or null where that is not told.
 *
 * expo-file-system learns a content URI's name only by copying the file under that name,
 * unchecked, so that a sender's `../` would plant a file anywhere in the app's storage.
 */
export async function displayNameOf(uri: string): Promise<string | null> {
  if (uri.startsWith('file:')) return Paths.basename(uri);
  return requireNativeModule<DisplayNameModule>('DisplayName')
    .query(uri)
    .catch(() => null);
}
