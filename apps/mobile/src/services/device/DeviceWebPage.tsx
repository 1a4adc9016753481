import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { usePalette } from '../../constants/theme';
import type { WebPageProps } from '../services';

export const DeviceWebPage = ({ html, label }: WebPageProps) => {
  const palette = usePalette();
  const [starts, setStarts] = useState(0);
  // The system may end a web view's process to free memory, which leaves it blank.
  const restart = () => setStarts(starts + 1);

  return (
    <WebView
      key={starts}
      aria-label={label}
      source={{ html }}
      // An address that is not on this list would be handed to another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={{ backgroundColor: palette.well }}
    />
  );
};
