import type { Page } from '@playwright/test';

/** Puts the API behind a switch. The app's own files still load, as they do on a phone. Call it before `goto`. */
export async function controlApi(page: Page) {
  let state = 'up';
  const held = [];
  const sockets = [];

  await page.route('**/*', (route) => {
    if (state === 'up' || route.request().resourceType() !== 'fetch') return route.continue();
    if (state === 'cut') return route.abort();
    held.push(route);
  });
  await page.routeWebSocket('**/socket', (socket) => {
    if (state === 'cut') return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });

  return {
    slow() {
      state = 'slow';
    },
    async cut() {
      state = 'cut';
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async mend() {
      state = 'up';
      await Promise.allSettled(held.splice(0).map((route) => route.continue()));
    },
  };
}
