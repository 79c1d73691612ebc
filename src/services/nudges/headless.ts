import { workInBackground } from '@/platform/background/adapter';

// The entry file imports this, so the work itself loads only when the system asks for it.
workInBackground({
  refresh: async () => (await import('./backgroundWork')).backgroundWork.refresh(),
  respond: async (response) => (await import('./backgroundWork')).backgroundWork.respond(response),
}).catch(console.error);
