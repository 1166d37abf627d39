// Checks the iOS and Android bundles that `expo export --source-maps` wrote into a directory.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems, type SourceMap } from './bundles/bundleProblems';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const exportDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const problems = findBundleProblems(readJson<SourceMap>(`${bundlePath}.map`), byteCount);

  console.log(`${platform}: ${byteCount} bytes, ${problems.length} problems`);
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
