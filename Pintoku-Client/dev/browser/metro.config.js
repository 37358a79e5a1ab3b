const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Not the backend, whose every stored photo would count as a changed asset.
  watchFolders: ['node_modules', 'Pintoku-Client', 'Pintoku-Common'].map(
    directory => path.join(__dirname, '../../..', directory),
  ),
};
