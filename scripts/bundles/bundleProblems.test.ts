import { findBundleProblems } from './bundleProblems';

function createSourceMap(extraModules = {}) {
  const modules = {
    '/index.ts': 'registerApp()',
    '/node_modules/react-native-css-interop/.cache/ios.js': 'injectData({"rules":{}})',
    ...extraModules,
  };
  return { sources: Object.keys(modules), sourcesContent: Object.values(modules) };
}

it('accepts a production bundle at the size limit', () => {
  expect(findBundleProblems(createSourceMap(), 7_000_000)).toEqual([]);
});

it('rejects a bundle over the size limit', () => {
  expect(findBundleProblems(createSourceMap(), 7_000_001)).toEqual([
    'the bytecode must be at most 7000000 bytes, got 7000001',
  ]);
});

it('names a module from dev/', () => {
  const sourceMap = createSourceMap({ '/dev/services/SvgMapView.tsx': '' });

  expect(findBundleProblems(sourceMap, 1)).toEqual([
    'the bundle contains the development module /dev/services/SvgMapView.tsx',
  ]);
});

it('rejects an empty style sheet', () => {
  const sourceMap = createSourceMap({ '/node_modules/react-native-css-interop/.cache/ios.js': '' });

  expect(findBundleProblems(sourceMap, 1)).toEqual(["the bundle lacks NativeWind's style rules"]);
});
