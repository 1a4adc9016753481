import type { WebPageProps } from '@evenhand/mobile/src/services/services';

/** As in a phone's web view, the page has no origin and cannot reach the app. */
export const BrowserWebPage = ({ html, label }: WebPageProps) => (
  <iframe
    // Chromium can miss a change of srcdoc that comes while the frame is loading.
    key={html}
    title={label}
    srcDoc={html}
    sandbox="allow-scripts"
    style={{ flex: 1, minHeight: 0, border: 0 }}
  />
);
