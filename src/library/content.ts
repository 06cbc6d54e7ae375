// The first steps of the one road in: size, bytes, text, hash.
import type { Crypto } from '@/core/device';
import { Failure, toFailure } from '@/core/failure';
import { MAX_FILE_BYTES, type ExternalFile } from '@/core/files';
import { decodeText, type DecodedText } from '@/core/text';

export interface HashedBytes {
  bytes: Uint8Array;
  hash: string;
}

export interface Content extends HashedBytes, DecodedText {}

export async function readContent(file: ExternalFile, crypto: Crypto): Promise<Content> {
  const content = decode(await readBytes(file, crypto));
  if (isBinary(content)) throw new Failure('notText');
  return content;
}

export async function readBytes(file: ExternalFile, crypto: Crypto): Promise<HashedBytes> {
  try {
    refuseIfTooLarge(await file.size());
    const bytes = await file.read();
    refuseIfTooLarge(bytes.length);
    return await hashed(bytes, crypto);
  } catch (error) {
    throw toFailure(error, 'unreadable');
  }
}

export async function hashed(bytes: Uint8Array, crypto: Crypto): Promise<HashedBytes> {
  return { bytes, hash: await crypto.sha256(bytes) };
}

export function decode({ bytes, hash }: HashedBytes): Content {
  return { bytes, hash, ...decodeText(bytes) };
}

export function isBinary({ text }: Content): boolean {
  return text.includes('\0');
}

function refuseIfTooLarge(size: number | null): void {
  if (size !== null && size > MAX_FILE_BYTES) throw new Failure('tooLarge');
}
