import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { createRef, type RefObject } from 'react';
import { Platform, View } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';
import { createPageConverter, type ConverterPageListener } from '#shared/application/conversion';
import type { HostedFileConverter } from '#shared/services';

const PAGE_URI =
  Platform.OS === 'android'
    ? 'file:///android_asset/converter/index.html'
    : encodeURI(`file://${MainBundlePath}/assets/converter/index.html`);

/** The library hands a URL with any other origin to the system's browser. */
const ALLOWED_ORIGINS = ['file://*'];

interface OpenPage {
  readonly key: number;
  readonly webViewRef: RefObject<WebView | null>;
  readonly listener: ConverterPageListener;
}

/** Mounts a hidden WebView for the duration of each conversion. */
export function createDeviceFileConverter(): HostedFileConverter {
  const store = createStore<{ page?: OpenPage }>(() => ({}));
  let pageCount = 0;

  const converter = createPageConverter(fromByteArray, listener => {
    pageCount += 1;
    const page = { key: pageCount, webViewRef: createRef<WebView>(), listener };
    store.setState({ page });
    return {
      postMessage: json => page.webViewRef.current?.postMessage(json),
      close: () => store.setState(state => (state.page === page ? { page: undefined } : state)),
    };
  });

  function Host(): React.JSX.Element | null {
    const page = useStore(store, state => state.page);
    return page ? <HiddenWebView key={page.key} page={page} /> : null;
  }

  return { ...converter, Host };
}

/** iOS creates the WKWebView only once it is in a window, so `display: none` cannot hide it. */
function HiddenWebView({ page: { webViewRef, listener } }: { page: OpenPage }): React.JSX.Element {
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px opacity-0">
      <WebView
        ref={webViewRef}
        source={{ uri: PAGE_URI }}
        originWhitelist={ALLOWED_ORIGINS}
        onLoad={listener.onLoad}
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onFailure(nativeEvent.description)}
        onContentProcessDidTerminate={() => listener.onFailure('the content process terminated')}
        onRenderProcessGone={() => listener.onFailure('the render process terminated')}
      />
    </View>
  );
}
