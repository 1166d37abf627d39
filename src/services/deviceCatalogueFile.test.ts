import { File, Paths } from 'expo-file-system';

import { deviceCatalogueFile } from './deviceCatalogueFile';

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceCatalogueFile.remove();
});

it('reads null before the first write', async () => {
  expect(await deviceCatalogueFile.read()).toBeNull();
});

it('reads the last written text', async () => {
  await deviceCatalogueFile.write('first');
  await deviceCatalogueFile.write('second');

  expect(await deviceCatalogueFile.read()).toBe('second');
});

it('keeps only the previous file when a write fails halfway', async () => {
  await deviceCatalogueFile.write('first');
  jest.spyOn(File.prototype, 'write').mockImplementation(async function () {
    this.writeSync('sec');
    throw new Error('No space left on device');
  });

  await expect(deviceCatalogueFile.write('second')).rejects.toThrow('No space left');

  expect(await deviceCatalogueFile.read()).toBe('first');
  expect(Paths.document.list()).toHaveLength(1);
});

it('reads the new text when the move stops after deleting the previous file', async () => {
  await deviceCatalogueFile.write('first');
  jest.spyOn(File.prototype, 'move').mockImplementation(async (destination) => {
    destination.delete();
    throw new Error('Interrupted');
  });

  await expect(deviceCatalogueFile.write('second')).rejects.toThrow('Interrupted');

  expect(await deviceCatalogueFile.read()).toBe('second');
});

it('leaves no file when it is removed during a write', async () => {
  await Promise.all([deviceCatalogueFile.write('first'), deviceCatalogueFile.remove()]);

  expect(Paths.document.list()).toEqual([]);
});
