const { getConfig } = require('expo/config');

/** Throws if a native release would not reach its API, and warns of what a store would reject. */
function checkReleaseSettings({ apiUrl, privacyUrl, termsUrl }) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A native release build needs an https:// HEFT_API_URL; got "${apiUrl}".`);
  }
  if (!privacyUrl || !termsUrl) {
    console.warn('The stores reject an app built without HEFT_PRIVACY_URL and HEFT_TERMS_URL.');
  }
}

/** Adds the check to Metro, which alone knows the platform and mode of every kind of build. */
function withReleaseCheck(config) {
  const { getTransformOptions } = config.transformer;
  const checkAndGetOptions = (entryFiles, options, getDependencies) => {
    if (!options.dev && options.platform !== 'web') {
      checkReleaseSettings(getConfig(config.projectRoot).exp.extra);
    }
    return getTransformOptions(entryFiles, options, getDependencies);
  };
  return {
    ...config,
    transformer: { ...config.transformer, getTransformOptions: checkAndGetOptions },
  };
}

module.exports = { withReleaseCheck };
