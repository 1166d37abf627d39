import { File, Paths } from 'expo-file-system';

import { createOperationQueue } from '@/storage/operationQueue';

import type { CatalogueFile } from './types';

const CURRENT_FILE_NAME = 'catalogue.json';
const TEMPORARY_FILE_NAME = 'catalogue.json.tmp';

// A write in progress must not undo a removal.
const enqueueOperation = createOperationQueue();

function listExistingFiles(): File[] {
  return [CURRENT_FILE_NAME, TEMPORARY_FILE_NAME]
    .map((name) => new File(Paths.document, name))
    .filter((file) => file.exists);
}

// An overwriting move deletes its destination first. If the process ends in between, the
// temporary file is the only copy, and it is complete.
async function readFile(): Promise<string | null> {
  const [file] = listExistingFiles();
  return file ? file.text() : null;
}

async function writeFile(text: string): Promise<void> {
  const temporaryFile = new File(Paths.document, TEMPORARY_FILE_NAME);
  try {
    await temporaryFile.write(text);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  await temporaryFile.move(new File(Paths.document, CURRENT_FILE_NAME), { overwrite: true });
}

async function removeFiles(): Promise<void> {
  for (const file of listExistingFiles()) file.delete();
}

export const deviceCatalogueFile: CatalogueFile = {
  read: () => enqueueOperation(readFile),
  write: (text) => enqueueOperation(() => writeFile(text)),
  remove: () => enqueueOperation(removeFiles),
};
