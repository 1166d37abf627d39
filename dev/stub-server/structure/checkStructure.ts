// Compares the stand-in's replies with the recorded replies in the directory given as argument.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { handleJmaRequest, JMA_PATH_PREFIX } from '../sources/jma';
import { handleOpenMeteoRequest } from '../sources/openMeteo';
import { COMPARISON_TIME, COMPARISONS } from './comparisons';
import { compareStructures } from './fieldTypes';

const samplesDirectory = process.argv[2];
if (!samplesDirectory) {
  console.error('Usage: npm run check:stub-structure -- <samples directory>');
  process.exit(2);
}

for (const { recordingPath, stubPath, ignoredPattern } of COMPARISONS) {
  const handleRequest = stubPath.startsWith(JMA_PATH_PREFIX)
    ? handleJmaRequest
    : handleOpenMeteoRequest;
  const url = `http://127.0.0.1${stubPath}`;
  const { body } = handleRequest({
    method: 'GET',
    url,
    now: COMPARISON_TIME,
    scenario: 'seasonal',
  });
  const recording = JSON.parse(readFileSync(path.join(samplesDirectory, recordingPath), 'utf8'));
  const differences = compareStructures(JSON.parse(String(body)), recording, ignoredPattern);

  console.log(`${recordingPath}: ${differences.join('; ') || 'same structure'}`);
  if (differences.length > 0) process.exitCode = 1;
}
