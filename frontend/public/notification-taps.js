// Part of the service worker. In Android's browsers a tap on a notification arrives here and not in the page.
self.addEventListener('notificationclick', (event) => {
  const openPath = event.notification.data.path;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      page?.postMessage({ openPath });
      return page ? page.focus() : self.clients.openWindow(openPath);
    }),
  );
});
