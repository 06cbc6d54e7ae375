import type { ExternalFile, IncomingFiles } from '@/core/files';

interface FileQueue extends IncomingFiles {
  add(file: ExternalFile): void;
}

/** Holds arriving files for as long as nobody is listening. */
export function createFileQueue(): FileQueue {
  const waiting: ExternalFile[] = [];
  let deliver: ((file: ExternalFile) => void) | null = null;

  return {
    add(file) {
      if (deliver) deliver(file);
      else waiting.push(file);
    },
    subscribe(listener) {
      deliver = listener;
      for (const file of waiting.splice(0)) listener(file);
      return () => {
        if (deliver === listener) deliver = null;
      };
    },
  };
}
