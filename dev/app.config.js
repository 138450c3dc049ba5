const { name, slug, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', lang: 'ar', favicon: require.resolve('../assets/images/icon.png') },
  experiments: { reactCompiler: experiments.reactCompiler },
};
