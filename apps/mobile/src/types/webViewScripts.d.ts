// metro.transformer.js turns these into text.
declare module '*.min.mjs' {
  const source: string;
  export default source;
}

declare module '*.webview.mjs' {
  export { default } from '*.min.mjs';
}
