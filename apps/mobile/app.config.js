// Both platforms block plain HTTP in a release build.
const SECURE_ADDRESS = /^https:\/\/[^\s/]\S*$/;

module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL?.trim() ?? '';
  if (!SECURE_ADDRESS.test(apiUrl))
    throw new Error("Set API_URL to the server's https:// address to build the app.");
  return { ...config, extra: { ...config.extra, apiUrl } };
};
