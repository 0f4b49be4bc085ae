import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a JSON file on the share sheet. It stays in the cache, since an app may read it late. */
export async function sendFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The text of a file that the user picks, if any. `checkSize` may throw before it is read. */
export async function pickFile(checkSize: (bytes: number) => void): Promise<string | undefined> {
  // Any type, since mail and chat apps often relabel a JSON file.
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  try {
    checkSize(copy.size);
    // Not `text()`, which on iOS fails for a file that is no text.
    return new TextDecoder().decode(await copy.bytes());
  } finally {
    copy.delete();
  }
}
