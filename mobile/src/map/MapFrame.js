import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { MAP_PAGE } from '../../generated/mapPage.js';

const SOURCE = { html: MAP_PAGE };
const staysOnPage = ({ url }) => url === 'about:blank';

/** Shows the map page. `ref.send(text)` and `onMessage(text)` are its link to the app. */
export function MapFrame({ ref, onMessage }) {
  const webView = useRef(null);
  // The system may end a WebView's process to free memory, which leaves it blank until it is made again.
  const [life, setLife] = useState(0);
  const restart = () => setLife(life + 1);
  useImperativeHandle(ref, () => ({ send: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      key={life}
      ref={webView}
      source={SOURCE}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysOnPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      scrollEnabled={false}
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      dataDetectorTypes={['none']}
      automaticallyAdjustContentInsets={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
