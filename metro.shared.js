const path = require('node:path')

const { withNativeWind } = require('nativewind/metro')

const IGNORED_DIRECTORIES = ['server', 'screenshots', 'test-results', 'dist']

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName) + path.sep
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`)
}

/** The Metro settings that the phone app and the browser preview share. */
function applySharedConfig(config) {
  config.resolver.blockList = [
    config.resolver.blockList,
    IGNORED_DIRECTORIES.map(createDirectoryPattern),
  ].flat()

  // Evaluates a module at its first use, so start-up skips the unused ones.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // The default is 14 on the phone, which breaks the 4 dp grid.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { applySharedConfig }
