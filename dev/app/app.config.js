module.exports = {
  name: 'Fairpenny',
  slug: 'fairpenny-dev',
  version: require('./package.json').version,
  scheme: 'fairpenny',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../../frontend/assets/favicon.png' },
  extra: { serverUrl: process.env.PUBLIC_URL },
};
