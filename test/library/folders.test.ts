import { TestPhone } from '../support/testPhone';

let phone: TestPhone;
let thesis: string, recipes: string, a: string, b: string, c: string;

beforeEach(async () => {
  phone = await TestPhone.start();
  [thesis, recipes] = [await phone.createFolder('Thesis'), await phone.createFolder('Recipes')];
  [a, b, c] = [await phone.receive('a'), await phone.receive('b'), await phone.receive('c')];
});

const folderNames = () => phone.state.folders.map(({ name }) => name);
const places = () => [a, b, c].map((id) => phone.record(id).folderId);
const move = (ids: string[], folderId: string | null) =>
  phone.library.documents.move(ids, folderId);

describe('a folder', () => {
  test('is created last, with its name trimmed', async () => {
    const folder = await phone.library.folders.create({ name: '  Work ', color: 'teal' });
    await phone.restart();
    expect(folder).toMatchObject({
      name: 'Work',
      color: 'teal',
      createdAt: phone.time,
      sortOrder: 2,
    });
    expect(phone.state.folders[2]).toEqual(folder);
  });

  test('cannot take the name of another, even at the same moment', async () => {
    const twice = await Promise.allSettled([
      phone.createFolder('Work'),
      phone.createFolder('WORK'),
    ]);
    expect(twice[1]).toMatchObject({
      reason: { message: 'You already have a folder named “Work”.' },
    });
    const rename = phone.library.folders.edit(thesis, { name: 'recipes', color: 'pink' });
    await expect(rename).rejects.toMatchObject({ reason: 'badName' });
    expect(folderNames()).toEqual(['Thesis', 'Recipes', 'Work']);
  });

  test('is renamed and recoloured', async () => {
    await phone.library.folders.edit(thesis, { name: 'THESIS', color: 'pink' });
    await phone.restart();
    expect(phone.state.folders[0]).toMatchObject({ id: thesis, name: 'THESIS', color: 'pink' });
  });

  test('is reordered, with any that was not mentioned going last', async () => {
    const work = await phone.createFolder('Work');
    await phone.library.folders.reorder([work, 'deleted', thesis]);
    await phone.restart();
    expect(folderNames()).toEqual(['Work', 'Thesis', 'Recipes']);
    expect(phone.state.folders.map(({ sortOrder }) => sortOrder)).toEqual([0, 1, 2]);
  });
});

describe('a move', () => {
  test("is undone to each file's own earlier place", async () => {
    await move([a], recipes);
    await move([b], thesis);
    const undo = await move([a, b, c], thesis);
    expect(places()).toEqual([thesis, thesis, thesis]);
    await undo();
    await phone.restart();
    expect(places()).toEqual([recipes, thesis, null]);
  });

  test('is undone without undoing what was done since', async () => {
    const undo = await move([a, b, c], thesis);
    await phone.library.documents.star([a], true);
    await move([b], recipes);
    await phone.library.documents.remove([c]);
    await undo();
    expect(phone.documents).toMatchObject([
      { folderId: null, starred: true },
      { folderId: recipes },
    ]);
  });

  test('is undone to Unfiled when the earlier folder is gone', async () => {
    await move([a], recipes);
    const undo = await move([a], thesis);
    await phone.library.folders.remove(recipes);
    await undo();
    expect(places()).toEqual([null, null, null]);
  });

  test('to a deleted folder is refused', async () => {
    await phone.library.folders.remove(thesis);
    await expect(move([a], thesis)).rejects.toMatchObject({ reason: 'folderGone' });
  });

  test('that fails halfway is taken back', async () => {
    phone.faults.plan({ at: 'repository.save', reach: 'part' });
    await expect(move([a, b, c], thesis)).rejects.toMatchObject({ reason: 'writeFailed' });
    await phone.restart();
    expect(places()).toEqual([null, null, null]);
  });

  test('that fails halfway, and cannot be taken back, shows what is stored', async () => {
    phone.faults.plan({ at: 'repository.save', reach: 'part' }, { at: 'repository.save' });
    await expect(move([a, b, c], thesis)).rejects.toMatchObject({ reason: 'writeFailed' });
    expect(places()).toEqual([thesis, null, null]);
  });
});

describe('deleting a folder', () => {
  beforeEach(() => move([a, b], thesis));

  test('leaves its files Unfiled and whole', async () => {
    await phone.library.folders.remove(thesis);
    expect(places()).toEqual([null, null, null]);
    await phone.restart();
    expect(folderNames()).toEqual(['Recipes']);
    expect(places()).toEqual([null, null, null]);
    expect(await phone.text(a)).toBe('a');
  });

  test('is undone with its place and its files, but for those filed elsewhere since', async () => {
    const undo = await phone.library.folders.remove(thesis);
    await phone.library.documents.star([a], true);
    await move([b], recipes);
    await undo();
    await undo();
    await phone.restart();
    expect(folderNames()).toEqual(['Thesis', 'Recipes']);
    expect(places()).toEqual([thesis, recipes, null]);
  });

  test('is undone under a free name when its own was taken since', async () => {
    const undo = await phone.library.folders.remove(thesis);
    await phone.createFolder('thesis');
    await undo();
    expect(folderNames()).toEqual(['Thesis 2', 'Recipes', 'thesis']);
  });
});
