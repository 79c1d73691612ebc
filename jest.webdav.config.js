const { projects, testTimeout } = require('./jest.config');

module.exports = { ...projects[0], testTimeout, testRegex: 'webDav\\.contract\\.ts$' };
