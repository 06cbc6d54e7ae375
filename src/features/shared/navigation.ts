import { router } from 'expo-router';

export type ReaderParams = {
  /** Absent while the Reader waits, warm, for a file. */
  id?: string;
  /** Where to start, in place of the remembered line. */
  line?: string;
  /** A new value has the Reader read the same Document again. */
  visit?: string;
};

export function newVisit(): string {
  return String(Date.now());
}

export function openReader(id: string): void {
  router.navigate({ pathname: '/reader', params: { id } });
}

export function openEditor(id: string, line: number): void {
  router.navigate({ pathname: '/editor', params: { id, line } });
}

/** A screen that was opened by a link has nothing behind it, so it leads to the Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
