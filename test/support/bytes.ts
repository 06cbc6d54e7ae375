import { createHash } from 'node:crypto';

export const bytesOf = (content: string | Uint8Array) => new Uint8Array(Buffer.from(content));
export const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString();
export const sha256 = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

/** Node's own encoders, so that the app's are checked against something else. */
export const ENCODERS = {
  'UTF-8': (text: string) => bytesOf(text),
  'UTF-8 with a mark': (text: string) => bytesOf(`\uFEFF${text}`),
  'UTF-16LE': (text: string) => bytesOf(Buffer.from(`\uFEFF${text}`, 'utf16le')),
  'UTF-16BE': (text: string) => bytesOf(Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()),
  'Latin-1': (text: string) => bytesOf(Buffer.from(text, 'latin1')),
};
