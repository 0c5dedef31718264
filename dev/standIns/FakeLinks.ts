/** The links that open the app. One that precedes the subscriber is a cold start. */
export class FakeLinks {
  private listener: ((url: string) => void) | null = null;
  private initialUrl: string | null = null;

  openUrl(url: string): void {
    if (this.listener) {
      this.listener(url);
    } else {
      this.initialUrl = url;
    }
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listener = listener;
    if (this.initialUrl !== null) {
      listener(this.initialUrl);
    }
    return () => {
      this.listener = null;
    };
  }
}
