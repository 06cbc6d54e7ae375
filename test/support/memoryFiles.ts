import type { PrivateFiles } from '@/core/files';

import { reached, type Faults } from './faults';

export class MemoryFiles implements PrivateFiles {
  files = new Map<string, Uint8Array>();
  /** How many times a file's content was read. */
  reads = 0;

  constructor(private faults: Faults) {}

  read(path: string) {
    return this.faults.read('files.read', () => {
      if (this.files.has(path)) this.reads++;
      return this.files.get(path)?.slice() ?? null;
    });
  }

  write(path: string, bytes: Uint8Array) {
    return this.faults.write('files.write', (isTorn) => {
      this.files.set(path, reached(bytes, isTorn));
    });
  }

  list(directory: string) {
    return this.faults.read('files.list', () => {
      const inside = this.pathsUnder(directory).map((path) => path.slice(directory.length + 1));
      return [...new Set(inside.map((path) => path.split('/')[0]!))];
    });
  }

  remove(path: string) {
    return this.faults.change('files.remove', (isTorn) => {
      for (const doomed of reached(this.pathsUnder(path), isTorn)) this.files.delete(doomed);
    });
  }

  pathsUnder(path: string) {
    return [...this.files.keys()].filter((other) => `${other}/`.startsWith(`${path}/`));
  }
}
