const { DARK, LIGHT } = require('../../src/theme/colors.ts');

const ROLES = ['card', 'text', 'muted', 'accent', 'iOwe', 'owedToMe', 'late'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'widget',
  name: 'PromisesWidgets',
  displayName: app.name,
  bundleIdentifier: '.widgets',
  deploymentTarget: app.ios.deploymentTarget,
  // Left empty, these take the app's App Group and nothing else.
  entitlements: {},
  colors: Object.fromEntries(ROLES.map((role) => [`${role}Hue`, { light: LIGHT[role], dark: DARK[role] }])),
});
