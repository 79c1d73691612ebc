import type { Alert, AlertAccess, AlertLabels, AlertResponse, Scheduler } from './types';

/** iOS drops whatever is scheduled past this. */
const SYSTEM_LIMIT = 64;

export interface MemoryScheduler extends Scheduler {
  /** What the system allows, what the user answers when asked, and what it was told. */
  system: AlertAccess & { answer: AlertAccess['permission']; labels?: AlertLabels; calls: string[] };
  /** By time. */
  pending(): Alert[];
  showing(): Alert[];
  /** Every alert that has fired, in order. */
  history(): Alert[];
  press(response: AlertResponse): void;
}

/** A system that delivers each alert once `now` reaches its time. */
export function createMemoryScheduler(now: () => number): MemoryScheduler {
  const system: MemoryScheduler['system'] = {
    permission: 'granted',
    exact: true,
    muted: false,
    answer: 'granted',
    calls: [],
  };
  const pending = new Map<string, Alert>();
  const showing = new Map<string, Alert>();
  const history: Alert[] = [];
  const listeners: ((response: AlertResponse) => void)[] = [];
  const byTime = (): Alert[] => [...pending.values()].sort((a, b) => a.fireAt - b.fireAt);

  function afterDelivering<T>(look: () => T): T {
    const time = now();
    for (const alert of byTime().filter(({ fireAt }) => fireAt <= time)) {
      pending.delete(alert.id);
      showing.set(alert.id, alert);
      history.push(alert);
    }
    return look();
  }

  return {
    system,
    pending: () => afterDelivering(byTime),
    showing: () => afterDelivering(() => [...showing.values()]),
    history: () => afterDelivering(() => history),
    press: (response) => listeners.forEach((listener) => listener(response)),

    prepare: async (labels) => void (system.labels = labels),
    access: async () => ({ permission: system.permission, exact: system.exact, muted: system.muted }),
    async requestPermission() {
      system.calls.push('ask');
      system.permission = system.answer;
    },
    openSettings: async (page) => void system.calls.push(`open ${page}`),
    async schedule(alert) {
      system.calls.push(`schedule ${alert.id}`);
      if (pending.has(alert.id) || pending.size < SYSTEM_LIMIT) pending.set(alert.id, alert);
    },
    async cancel(id) {
      system.calls.push(`cancel ${id}`);
      pending.delete(id);
    },
    listScheduled: async () => afterDelivering(byTime),
    listDelivered: async () => afterDelivering(() => [...showing.values()]),
    dismiss: async (id) => void afterDelivering(() => showing.delete(id)),
    onResponse: (listener) => void listeners.push(listener),
  };
}
