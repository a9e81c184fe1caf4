module.exports = ({ config }) => ({
  ...config,
  extra: {
    ...config.extra,
    apiUrl: process.env.HEFT_API_URL ?? config.extra.apiUrl,
    webUrl: process.env.HEFT_WEB_URL,
  },
});
