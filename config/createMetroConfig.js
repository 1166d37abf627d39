const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Builds the Metro configuration shared by the production entry and the entries under dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // The server's virtual environment and generated output hold thousands of unrelated files.
  const ignoredDirectories = ['server', 'output'].map((name) => path.join(REPOSITORY_ROOT, name));
  config.resolver.blockList = [
    config.resolver.blockList,
    ignoredDirectories.map((directory) => new RegExp(`^${escapeRegExp(directory + path.sep)}`)),
  ].flat();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    // NativeWind's default is 14 on phones and 16 in browsers.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
