import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface InstalledPackage {
  directory: string;
  manifest: PackageManifest;
}

/** Runtime packages declare these as dependencies, but they run only in Node or in a debug build. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$)/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^babel-/,
  /^expo-(dev-client|modules-autolinking|modules-cli)$/,
  /^(comment-json|convert-source-map|flow-parser|hermes-compiler|lightningcss|metro-source-map)$/,
  /^(react-devtools-core|react-refresh|sf-symbols-typescript|tinyglobby|ws|xml2js|yargs)$/,
  // axios's Node adapter.
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot be used: many packages do not export their package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, parentDirectory);
}

/** The transitive `dependencies` of the project, without build tools, sorted by name. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function visitDependencies({ directory, manifest }: InstalledPackage): void {
    for (const name of Object.keys(manifest.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const dependencyDirectory = findPackageDirectory(name, directory);
      if (packagesByDirectory.has(dependencyDirectory)) continue;
      const dependency = {
        directory: dependencyDirectory,
        manifest: readManifest(dependencyDirectory),
      };
      packagesByDirectory.set(dependencyDirectory, dependency);
      visitDependencies(dependency);
    }
  }

  visitDependencies({ directory: projectDirectory, manifest: readManifest(projectDirectory) });
  return [...packagesByDirectory.values()].sort((a, b) =>
    a.manifest.name.localeCompare(b.manifest.name, 'en'),
  );
}
