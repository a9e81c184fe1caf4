const { expo } = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...config,
  // Expo resolves this one against the working directory.
  web: { ...config.web, favicon: require.resolve('../assets/favicon.png') },
  experiments: { ...config.experiments, typedRoutes: false },
  extra: {
    ...config.extra,
    privacyUrl: process.env.HEFT_PRIVACY_URL ?? 'https://example.com/privacy',
    termsUrl: process.env.HEFT_TERMS_URL ?? 'https://example.com/terms',
  },
};
