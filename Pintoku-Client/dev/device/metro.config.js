const {getDefaultConfig} = require('expo/metro-config');
const {watchFolders} = require('../browser/metro.config');

module.exports = {...getDefaultConfig(__dirname), watchFolders};
