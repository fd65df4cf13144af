const { name, slug, scheme, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  experiments,
  platforms: ['web'],
  web: { favicon: '../assets/icons/icon.png' },
};
