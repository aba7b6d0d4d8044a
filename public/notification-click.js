// Part of the service worker: a tap on a notification brings the app forward.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const pages = self.clients.matchAll({ type: 'window' });
  event.waitUntil(pages.then(([page]) => (page ? page.focus() : self.clients.openWindow('./'))));
});
