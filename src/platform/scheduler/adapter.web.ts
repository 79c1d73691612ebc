import type { Permission } from '../permission';
import type { Alert, AlertResponse, Scheduler } from './types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'refused',
};

// A page can notify only while it is open, and its notifications have no buttons.
const pending = new Map<string, { alert: Alert; timer: ReturnType<typeof setTimeout> }>();
const showing = new Map<string, { alert: Alert; notification: Notification }>();
const listeners: ((response: AlertResponse) => void)[] = [];

function show(alert: Alert): void {
  const { id, title, body, silent, data } = alert;
  pending.delete(id);
  const notification = new Notification(title, { body, silent, tag: id });
  notification.onclick = () => {
    window.focus();
    listeners.forEach((listener) => listener({ id, data, action: 'open' }));
  };
  showing.set(id, { alert, notification });
}

export const scheduler: Scheduler = {
  prepare: async () => undefined,
  access: async () => ({
    permission: 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unavailable',
    exact: true,
    muted: false,
  }),
  requestPermission: async () => void (await Notification.requestPermission()),
  async schedule(alert) {
    clearTimeout(pending.get(alert.id)?.timer);
    pending.set(alert.id, { alert, timer: setTimeout(() => show(alert), alert.fireAt - Date.now()) });
  },
  async cancel(id) {
    clearTimeout(pending.get(id)?.timer);
    pending.delete(id);
  },
  listScheduled: async () => Array.from(pending.values(), ({ alert }) => alert),
  listDelivered: async () => Array.from(showing.values(), ({ alert }) => alert),
  async dismiss(id) {
    showing.get(id)?.notification.close();
    showing.delete(id);
  },
  onResponse: (listener) => void listeners.push(listener),
};
