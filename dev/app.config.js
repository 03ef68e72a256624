const { version, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name: 'Trenta (esempio)',
  slug: 'trenta-sample',
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'it' },
  version,
  orientation,
  userInterfaceStyle,
  experiments,
};
