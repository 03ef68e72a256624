const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
