export class FakeIncomingFiles {
  private subscriber;
  private pendingFile;

  subscribeToFiles(onFile, onError) {
    this.subscriber = { onFile, onError };
    if (this.pendingFile) {
      onFile(this.pendingFile);
      this.pendingFile = undefined;
    }
    return () => {
      this.subscriber = undefined;
    };
  }

  /** Before the app has subscribed, this is a cold start. */
  sendFile(file) {
    if (this.subscriber) {
      this.subscriber.onFile(file);
    } else {
      this.pendingFile = file;
    }
  }

  sendError(error) {
    this.subscriber.onError(error);
  }
}
