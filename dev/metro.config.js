const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const { applySharedConfig } = require('../metro.shared')

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]

module.exports = applySharedConfig(config)
