// The rules for the names that people type, for the dialogs and the library alike.
import type { Folder } from './records';

const MAX_FOLDER_NAME_LENGTH = 60;
/** As long as a file's name can be, so that no sender's name is cut. */
export const MAX_DOCUMENT_NAME_LENGTH = 255;

/** A name as it is stored: on one line, trimmed, and with its accents composed. */
export function tidyName(name: string): string {
  return name
    .replace(/[\0-\x1f\x7f\u2028\u2029]+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Cuts between code points. */
export function shorten(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}

/** Why a folder cannot have this name, in words for the person; null when it can. */
export function folderNameProblem(
  name: string,
  folders: readonly Folder[],
  ownId?: string,
): string | null {
  const wanted = caseless(name);
  const namesake = folders.find(
    (folder) => folder.id !== ownId && caseless(folder.name) === wanted,
  );
  if (namesake) return `You already have a folder named “${namesake.name}”.`;
  return lengthProblem(name, MAX_FOLDER_NAME_LENGTH);
}

export function documentNameProblem(name: string): string | null {
  return lengthProblem(name, MAX_DOCUMENT_NAME_LENGTH);
}

/** The name itself, or the first of "name 2", "name 3"… that no folder has. */
export function freeFolderName(name: string, folders: readonly Folder[]): string {
  let candidate = name;
  for (let number = 2; folderNameProblem(candidate, folders); number++) {
    const suffix = ` ${number}`;
    candidate = shorten(name, MAX_FOLDER_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

function lengthProblem(name: string, maxLength: number): string | null {
  const tidy = tidyName(name);
  const isInvisible = /^[\s\u200b-\u200f\u2060]*$/.test(tidy);
  if (isInvisible) return 'Enter a name.';
  return Array.from(tidy).length > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

/** Going through both cases makes "Straße" equal "STRASSE". */
function caseless(name: string): string {
  return tidyName(name).normalize('NFKC').toLowerCase().toUpperCase();
}
