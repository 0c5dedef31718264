/**
 * Returns a list that collects, as text, every request, WebSocket handshake and
 * WebSocket frame that `page` sends to the host of `serverUrl`.
 */
export async function recordTraffic(page, serverUrl) {
  const { host } = new URL(serverUrl);
  const messages = [];
  const addMessage = (url, type, ...parts) => {
    if (new URL(url).host === host) {
      messages.push({ type, text: [url, ...parts].join('\n') });
    }
  };

  page.on('request', (request) => {
    const headers = JSON.stringify(request.headers());
    addMessage(request.url(), 'request', headers, request.postData());
  });
  page.on('websocket', (socket) => {
    addMessage(socket.url(), 'handshake');
    socket.on('framesent', ({ payload }) =>
      addMessage(socket.url(), 'frame', payload.toString('latin1')),
    );
  });
  // Playwright does not expose the headers of a WebSocket handshake.
  const session = await page.context().newCDPSession(page);
  session.on('Network.webSocketWillSendHandshakeRequest', ({ request }) => {
    const { headers } = request;
    addMessage(`ws://${headers.Host}`, 'handshake', JSON.stringify(headers));
  });
  await session.send('Network.enable');
  return messages;
}
