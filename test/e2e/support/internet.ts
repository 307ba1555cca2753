import type { Page, WebSocketRoute } from '@playwright/test';

/**
 * Returns a function that disconnects or reconnects the server. The simulator stands in for
 * Bluetooth, so it stays reachable. The page is reloaded, because only new sockets are intercepted.
 */
export async function interceptInternet(page: Page, apiUrl: string) {
  const isServerUrl = (url: URL) => url.host === new URL(apiUrl).host;
  const sockets: WebSocketRoute[] = [];
  let isOnline = true;
  await page.route(isServerUrl, (route) =>
    isOnline ? route.continue() : route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(isServerUrl, async (socket) => {
    if (isOnline) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  await page.reload();

  return async function setOnline(isNowOnline: boolean) {
    isOnline = isNowOnline;
    if (!isOnline) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}
