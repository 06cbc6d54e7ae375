import { createLibrary } from '@/library/createLibrary';

import { treeUri } from '../support/memoryFolders';
import { attachment, settle, TestPhone } from '../support/testPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.start();
});

describe('loading', () => {
  test('is waited for by what was asked before it', async () => {
    const id = await phone.receive('Text');
    await phone.library.changeSettings({ theme: 'dark' });
    phone.library = createLibrary(phone.services);
    const early = Promise.all([
      phone.receive('Text'),
      phone.text(id),
      phone.library.changeSettings({ editorOnTop: false }),
    ]);
    await settle();
    expect(phone.state.status).toBe('loading');

    await phone.library.load();
    expect(await early).toEqual([id, 'Text', undefined]);
    expect(phone.state.settings).toMatchObject({ theme: 'dark', editorOnTop: false });
  });

  test('that fails is not an empty library: nothing is written until it is tried again', async () => {
    const id = await phone.receive('Text');
    phone.library = createLibrary(phone.services);
    phone.diagnostics.setEnabled(false);
    phone.faults.plan({ at: 'repository.load' });
    const arriving = phone.receive('Text');
    await phone.library.load();
    await settle();
    expect(phone.state.status).toBe('failed');
    expect(phone.faults.steps).toEqual(['repository.load']);
    expect(phone.diagnostics.isEnabled).toBe(false);

    await phone.library.load();
    expect(phone.state.status).toBe('ready');
    expect(await arriving).toBe(id);
  });

  test('removes no file when the records are gone', async () => {
    const { localPath } = phone.record(await phone.receive('Text'));
    phone.repository.wipe();
    await phone.restart();
    await phone.library.documents.remove([await phone.receive('Other')]);
    expect([...phone.privateFiles.files.keys()]).toEqual([localPath]);
  });

  test.each([false, true])(
    'rebuilds lost records, with every version (fails once: %s)',
    async (failsOnce) => {
      const id = await phone.receive('# Plan\n- [ ] Pack');
      await phone.library.contents.setTask(id, 2, true);
      await phone.library.drafts.keep(id, { text: 'Half a thought', baseHash: '' });
      phone.repository.wipe();
      if (failsOnce) {
        phone.faults.plan({ at: 'repository.save' });
        await createLibrary(phone.services).load();
      }
      await phone.restart();
      await phone.restart();

      expect(phone.names).toEqual(['Plan (other version)', 'Plan (recovered)']);
      const texts = await Promise.all(phone.documents.map((document) => phone.text(document.id)));
      expect(texts.sort()).toEqual(['# Plan\n- [ ] Pack', '# Plan\n- [x] Pack']);
      expect((await phone.library.drafts.read(id))?.text).toBe('Half a thought');
    },
  );

  test('does not take a first attachment on its way in for a lost one', async () => {
    phone.repository.wipe();
    phone.library = createLibrary(phone.services);
    await Promise.all([phone.receive('Text', 'plan.md'), phone.library.load()]);
    expect(phone.names).toEqual(['plan']);
  });

  test('reads no document', async () => {
    await phone.grantPlan('Text');
    await phone.restart();
    expect(phone.faults.steps).toEqual(['repository.load', 'files.list']);
  });
});

describe('diagnostics', () => {
  test('count the install once', async () => {
    await phone.library.load();
    await phone.restart();
    expect(phone.diagnostics.events).toEqual([{ name: 'app_installed', params: {} }]);
  });

  test('follow their setting, at once and after a restart', async () => {
    await phone.library.changeSettings({ diagnosticsEnabled: false });
    await phone.receive('one');
    await phone.restart();
    await phone.receive('two');
    expect(phone.diagnostics.events).toHaveLength(1);
    await phone.library.changeSettings({ diagnosticsEnabled: true });
    expect(phone.diagnostics.isEnabled).toBe(true);
  });

  test('get one event for each operation, with no name or text', async () => {
    const { intake, contents, documents, folders, grants, changeSettings } = phone.library;
    phone.diagnostics.events = [];
    const id = await phone.receive('- [ ] Secret');
    await intake.importFiles([attachment('one'), attachment('two')]);
    await contents.open(id);
    await contents.setTask(id, 1, true);
    await phone.save(id, 'Secret');
    const folder = await phone.createFolder('Secret');
    await folders.edit(folder, { name: 'Hidden', color: 'pink' });
    await folders.reorder([folder]);
    await documents.move([id], folder);
    await folders.remove(folder);
    await documents.star([id], true);
    await documents.rename(id, 'Secret');
    await documents.share(id, 'current');
    await documents.remove([id]);
    await phone.grantPlan('Secret');
    await grants.remove(treeUri('Notes'));
    await changeSettings({ theme: 'light' });
    await changeSettings({ theme: 'light' });

    expect(phone.diagnostics.events.map(({ name, params }) => [name, params])).toEqual([
      ['file_receive', { source: 'whatsapp' }],
      ['file_import', { count: 2 }],
      ['document_open', { source: 'whatsapp' }],
      ['task_toggle', {}],
      ['editor_save', {}],
      ['folder_create', {}],
      ['folder_edit', {}],
      ['folder_reorder', {}],
      ['document_move', { count: 1 }],
      ['folder_delete', {}],
      ['document_star', { count: 1 }],
      ['document_rename', {}],
      ['share_original', {}],
      ['document_delete', { count: 1 }],
      ['grant_add', {}],
      ['grant_remove', {}],
      ['theme_change', { theme: 'light' }],
    ]);
  });
});
