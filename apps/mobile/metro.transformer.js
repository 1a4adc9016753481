const upstream = require('@expo/metro-config/babel-transformer');

// These scripts run inside the PDF web view, so the app imports their text.
const WEB_VIEW_SCRIPT = /(pdf(\.worker)?\.min|\.webview)\.mjs$/;

module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(
      WEB_VIEW_SCRIPT.test(file.filename)
        ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
        : file,
    ),
};
