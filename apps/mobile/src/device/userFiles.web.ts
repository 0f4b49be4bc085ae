import { getDocumentAsync } from 'expo-document-picker';

export async function sendFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function pickFile(checkSize: (bytes: number) => void): Promise<string | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (file) checkSize(file.size);
  return file?.text();
}
