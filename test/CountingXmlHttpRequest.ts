import NodeXmlHttpRequest from 'xhr2';

/** With it, axios uses the same adapter as on a phone instead of `fetch`. */
export class CountingXmlHttpRequest extends NodeXmlHttpRequest {
  static pendingCount = 0;

  send(body) {
    CountingXmlHttpRequest.pendingCount += 1;
    this.addEventListener('loadend', () => {
      CountingXmlHttpRequest.pendingCount -= 1;
    });
    super.send(body);
  }
}
