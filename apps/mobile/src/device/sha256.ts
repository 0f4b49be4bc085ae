import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

export const sha256OfText = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export async function sha256OfBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
