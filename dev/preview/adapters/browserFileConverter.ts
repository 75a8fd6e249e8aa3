import { fromByteArray } from 'base64-js';
import { createPageConverter } from '#shared/application/conversion';

/** Loads the device's converter page in an iframe, and gives it the bridge of a WebView. */
export const browserFileConverter = createPageConverter(fromByteArray, listener => {
  const iframe = document.createElement('iframe');
  iframe.style.display = 'none';
  iframe.src = '/bundled/converter/index.html';
  iframe.onload = () => {
    Object.assign(iframe.contentWindow ?? {}, {
      ReactNativeWebView: { postMessage: listener.onMessage },
    });
    listener.onLoad();
  };
  document.body.append(iframe);
  return {
    postMessage: json => iframe.contentWindow?.postMessage(json),
    close: () => iframe.remove(),
  };
});
