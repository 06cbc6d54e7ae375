import type { ExternalFile, SharedFile } from '@/core/files';
import { createLibrary } from '@/library/createLibrary';
import type { Library, LibraryServices } from '@/library/types';

import { bytesOf, sha256 } from './bytes';
import { Faults } from './faults';
import { MemoryDiagnostics } from './memoryDiagnostics';
import { MemoryFiles } from './memoryFiles';
import { MemoryFolders } from './memoryFolders';
import { MemoryRepository } from './memoryRepository';

let attachments = 0;

/** A file as another app hands it over. Its methods are spies. */
export function attachment(
  content: string | Uint8Array,
  name: string | null = 'notes.md',
  uri = `content://com.whatsapp.provider.media/item/${++attachments}`,
) {
  const bytes = bytesOf(content);
  return {
    uri,
    name: jest.fn(async () => name),
    size: jest.fn(async (): Promise<number | null> => bytes.length),
    read: jest.fn(async () => bytes),
    release: jest.fn(async () => {}),
  } satisfies ExternalFile;
}

/** Lets the work that the library does not wait for come to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The real library on in-memory storage that outlives it. */
export class TestPhone {
  faults = new Faults();
  repository = new MemoryRepository(this.faults);
  privateFiles = new MemoryFiles(this.faults);
  storage = new MemoryFolders(this.faults);
  diagnostics = new MemoryDiagnostics();
  /** The cached copies of what reached the share sheet. */
  shared: SharedFile[] = [];
  time = Date.UTC(2027, 0, 7, 9, 41);
  library!: Library;
  private ids = 0;

  services: LibraryServices = {
    repository: this.repository,
    privateFiles: this.privateFiles,
    folderAccess: this.storage,
    diagnostics: this.diagnostics,
    sharing: {
      share: async (file) => void this.shared.push(file),
      forget: (id) =>
        this.faults.change('sharing.forget', () => {
          this.shared = this.shared.filter(({ documentId }) => documentId !== id);
        }),
    },
    crypto: {
      sha256: async (bytes) => sha256(bytes),
      uuid: () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`,
    },
    now: () => this.time,
  };

  static async start(overrides?: Partial<LibraryServices>) {
    const phone = new TestPhone();
    Object.assign(phone.services, overrides);
    await phone.restart();
    return phone;
  }

  /** A new process: nothing is left but what was stored. */
  async restart() {
    await settle();
    this.faults.clear();
    this.diagnostics.setEnabled(false);
    this.library = createLibrary(this.services);
    await this.library.load();
  }

  get state() {
    return this.library.store.getState();
  }

  get documents() {
    return [...this.state.documents.values()];
  }

  get names() {
    return this.documents.map(({ displayName }) => displayName).sort();
  }

  record(id: string) {
    return this.state.documents.get(id)!;
  }

  named(name: string) {
    return this.documents.find(({ displayName }) => displayName === name)!;
  }

  /** Gives the Document's id. */
  async receive(...file: Parameters<typeof attachment>) {
    return (await this.library.intake.receive(attachment(...file))).document.id;
  }

  /** Grants `Notes`, with this text in `Notes/plan.md`, and gives that Document's id. */
  async grantPlan(content: string | Uint8Array) {
    this.storage.put('Notes/plan.md', content);
    await this.library.grants.add();
    return this.documents.find(({ originalUri }) => originalUri?.endsWith('plan.md'))!.id;
  }

  async createFolder(name: string) {
    return (await this.library.folders.create({ name, color: 'blue' })).id;
  }

  async text(id: string) {
    return (await this.library.contents.read(id)).text;
  }

  /** Saves as an editor that has just been opened would. */
  save(id: string, text: string) {
    return this.library.contents.save(id, { text, baseHash: this.record(id).contentHash });
  }

  storedBytes(id: string) {
    return this.privateFiles.files.get(this.record(id).localPath)!;
  }
}
