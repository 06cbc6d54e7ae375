import { DEFAULT_SETTINGS } from '@/core/records';
import type { Records, Repository } from '@/core/repository';

import { reached, type Faults } from './faults';

/** Holds JSON, as the real one does. A torn batch stores only some of its records. */
export class MemoryRepository implements Repository {
  private values = new Map<string, string>();

  constructor(private faults: Faults) {}

  load() {
    const all = (kind: keyof Records) =>
      [...this.values].filter(([key]) => key.startsWith(kind)).map(([, json]) => JSON.parse(json));
    return this.faults.read('repository.load', () => ({
      documents: all('documents'),
      folders: all('folders'),
      grants: all('grants'),
      settings: all('settings')[0] ?? DEFAULT_SETTINGS,
      unreadableRecords: 0,
    }));
  }

  save({ documents = [], folders = [], grants = [], settings }: Partial<Records>) {
    const entries = [
      ...folders.map((record) => ({ key: `folders/${record.id}`, record })),
      ...grants.map((record) => ({ key: `grants/${record.uri}`, record })),
      ...documents.map((record) => ({ key: `documents/${record.id}`, record })),
      ...(settings ? [{ key: 'settings', record: settings }] : []),
    ];
    return this.faults.write('repository.save', (isTorn) => {
      for (const { key, record } of reached(entries, isTorn)) {
        this.values.set(key, JSON.stringify(record));
      }
    });
  }

  remove(kind: string, keys: readonly string[]) {
    return this.faults.change('repository.remove', (isTorn) => {
      for (const key of reached(keys, isTorn)) this.values.delete(`${kind}/${key}`);
    });
  }

  /** As Android does with a database that it cannot open. */
  wipe() {
    this.values.clear();
  }
}
