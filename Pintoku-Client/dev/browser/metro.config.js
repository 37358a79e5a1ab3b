const {getDefaultConfig} = require('expo/metro-config');
const {watchFolders} = require('../../metro.config');

module.exports = {...getDefaultConfig(__dirname), watchFolders};
