/** @type {import('jest').Config} */
module.exports = {
  displayName: 'build',
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'], configFile: false }] },
};
