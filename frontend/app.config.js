module.exports = ({ config }) => ({
  ...config,
  // Firebase's client file, without which Android gets no push token.
  android: { ...config.android, googleServicesFile: process.env.HEFT_GOOGLE_SERVICES_FILE },
  extra: {
    ...config.extra,
    apiUrl: process.env.HEFT_API_URL ?? config.extra.apiUrl,
    webUrl: process.env.HEFT_WEB_URL,
    privacyUrl: process.env.HEFT_PRIVACY_URL,
    termsUrl: process.env.HEFT_TERMS_URL,
  },
});
