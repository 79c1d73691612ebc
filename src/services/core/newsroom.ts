import type { Core, News } from './types';

/** Long enough for a change to be drawn before the work that follows from it begins. */
const FOLLOW_DELAY_MS = 120;

type Newsroom = Pick<Core, 'announce' | 'listen' | 'follow' | 'settled'>;

interface Follower {
  job: (news: News[]) => Promise<void>;
  unread: News[];
  timer?: ReturnType<typeof setTimeout>;
  running?: Promise<void>;
}

export function createNewsroom(reportFailure: (error: unknown) => void): Newsroom {
  const listeners = new Set<(news: News) => void>();
  const followers: Follower[] = [];

  const runSoon = (follower: Follower): void => {
    follower.timer ??= setTimeout(() => void run(follower), FOLLOW_DELAY_MS);
  };

  function run(follower: Follower): Promise<void> {
    clearTimeout(follower.timer);
    follower.timer = undefined;
    follower.running ??= Promise.resolve(follower.unread.splice(0))
      .then(follower.job)
      .catch(reportFailure)
      .finally(() => {
        follower.running = undefined;
        if (follower.unread.length) runSoon(follower);
      });
    return follower.running;
  }

  function listen(listener: (news: News) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    listen,
    announce: (news) => listeners.forEach((listener) => listener(news)),
    follow(wants, job) {
      const follower: Follower = { job, unread: [] };
      followers.push(follower);
      listen((news) => {
        if (!wants(news)) return;
        follower.unread.push(news);
        runSoon(follower);
      });
    },
    async settled() {
      const busy = (): Follower[] => followers.filter(({ unread, running }) => unread.length || running);
      while (busy().length) await Promise.race(busy().map(run));
    },
  };
}
