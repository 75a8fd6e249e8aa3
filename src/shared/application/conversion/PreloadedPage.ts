import type { RequestMessage, ResponseMessage } from './converterMessages';
import type { ConverterPage, ConverterPageListener, OpenConverterPage } from './ConverterPage';

/** The page starts its worker for the first message. This one adds nothing to the request. */
const EMPTY_CHUNK: RequestMessage = { type: 'parametersChunk', text: '' };

/** A converter page that loads, and starts its worker, before its request is known. */
export class PreloadedPage {
  private readonly page: ConverterPage;
  private status: 'starting' | 'ready' | 'closed' = 'starting';
  private listener?: ConverterPageListener;

  constructor(openPage: OpenConverterPage) {
    this.page = openPage({
      onLoad: () => this.page.postMessage(JSON.stringify(EMPTY_CHUNK)),
      onMessage: json => this.handleMessage(json),
      onFailure: reason => (this.listener ? this.listener.onFailure(reason) : this.closePage()),
    });
  }

  /** Undefined if the page has failed. As for a new page, `onLoad` is called after the return. */
  claimPage(listener: ConverterPageListener): ConverterPage | undefined {
    if (this.status === 'closed') {
      return undefined;
    }
    this.listener = listener;
    if (this.status === 'ready') {
      Promise.resolve().then(listener.onLoad);
    }
    return this.page;
  }

  closePage(): void {
    this.status = 'closed';
    this.page.close();
  }

  private handleMessage(json: string): void {
    if (this.status === 'starting' && (JSON.parse(json) as ResponseMessage).type === 'ready') {
      this.status = 'ready';
      this.listener?.onLoad();
    } else if (this.listener) {
      this.listener.onMessage(json);
    } else {
      // Without a request, any other message is an error.
      this.closePage();
    }
  }
}
