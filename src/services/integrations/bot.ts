import { clearLane, findBacklog, type Backlog } from '@/data/integrations/deliveries';
import { botLink } from '@/data/integrations/connections';
import type { Instant } from '@/domain/time/days';
import { openCode, type BotLink } from '@/domain/integrations/botLink';
import { LONGEST_WAIT } from '@/domain/integrations/deliveries';
import {
  CODE_BYTES,
  messagesIn,
  methodUrl,
  offsetOf,
  pairingFrom,
  retryAfterIn,
  tokenIn,
  UPDATES_PER_POLL,
} from '@/domain/integrations/telegram';
import { textAt, valueAt } from '@/domain/web/json';
import type { HttpReply } from '@/platform/http/types';
import { takeMessages } from './botChat';
import type { IntegrationNeeds, Receiver } from './types';

export type BotFault = 'token' | 'rejected' | 'unreachable';
export type BotReport = BotLink & { backlog: Backlog };

export interface Bot {
  read(): Promise<BotReport | null>;
  /** Checks the token with Telegram, and opens pairing. Gives the fault, or null. */
  connect(typedToken: string): Promise<BotFault | null>;
  /** Forgets the chat, and makes a new code. */
  pairAgain(): Promise<void>;
  disconnect(): Promise<void>;
  /** Takes new messages, and gives the time to look again. */
  poll(): Promise<Instant | null>;
  receiver(): Promise<Receiver | null>;
}

const TOKEN_KEY = 'bot-token';
const WAITS = { pairing: 3_000, listening: 20_000, afterProblem: 60_000 };
const CALL_TIMEOUT_MS = 10_000;
const BAD_GATEWAY = 502;

function problemIn(reply: HttpReply | null): BotLink['problem'] {
  if (reply?.status === 401 || reply?.status === 404) return 'rejected';
  if (reply?.status === 409) return 'conflict';
  return reply?.status === 200 ? null : 'unreachable';
}

export function createBot({ core, http, randomBytes }: IntegrationNeeds): Bot {
  const unpaired = () => ({ chatId: null, chatName: '', pairing: pairingFrom(randomBytes(CODE_BYTES), core.now()) });
  let quietUntil = 0;

  async function call(token: string, method: string, body?: string): Promise<HttpReply | null> {
    const reply = await http({ url: methodUrl(token, method), body, timeoutMs: CALL_TIMEOUT_MS });
    if (!reply) return null;
    const status = reply.status === 200 && valueAt(reply.json, 'ok') !== true ? BAD_GATEWAY : reply.status;
    return { ...reply, status, retryAfterSeconds: retryAfterIn(reply.json) || reply.retryAfterSeconds };
  }

  async function fetchMessages(link: BotLink): Promise<Instant | null> {
    const token = await core.secrets.get(TOKEN_KEY);
    const offset = offsetOf(link, core.now());
    const query = JSON.stringify({ offset, limit: UPDATES_PER_POLL, allowed_updates: ['message'] });
    const reply = token ? await call(token, 'getUpdates', query) : null;
    const problem = token ? problemIn(reply) : 'rejected';
    const messages = problem ? [] : messagesIn(reply?.json).filter(({ updateId }) => updateId >= offset);
    if (reply?.retryAfterSeconds) quietUntil = core.now() + Math.min(LONGEST_WAIT, reply.retryAfterSeconds * 1000);

    if (messages.length || problem !== link.problem) {
      await core.write('app', async (writer) => {
        // The user may have disconnected, or paired again, while the call was under way.
        const current = await botLink.read(writer.db);
        if (current?.username === link.username) await takeMessages(core, writer, { ...current, problem }, messages);
      });
    }
    if (problem) return problem === 'rejected' ? null : core.now() + WAITS.afterProblem;
    return core.now() + (messages.length === UPDATES_PER_POLL ? 0 : link.chatId ? WAITS.listening : WAITS.pairing);
  }

  return {
    read: () =>
      core.read(async (db) => {
        const link = await botLink.read(db);
        return link && { ...link, backlog: await findBacklog(db, null) };
      }),

    async connect(typedToken) {
      const token = tokenIn(typedToken);
      if (!token) return 'token';
      const reply = await call(token, 'getMe');
      const username = textAt(reply?.json, 'result', 'username');
      if (problemIn(reply) === 'rejected') return 'rejected';
      if (problemIn(reply) || !/^\w+$/.test(username)) return 'unreachable';

      await core.secrets.set(TOKEN_KEY, token);
      await core.write('app', async ({ db }) => {
        // A new token for the same bot keeps its chat and its place.
        const known = await botLink.read(db);
        if (known?.username === username) return botLink.write(db, { ...known, problem: null });
        await clearLane(db, null);
        await botLink.write(db, { username, ...unpaired(), lastUpdateId: 0, lastUpdateAt: 0, problem: null });
      });
      return null;
    },

    pairAgain: () =>
      core.write('app', async ({ db }) => {
        const link = await botLink.read(db);
        await clearLane(db, null);
        await botLink.write(db, link && { ...link, ...unpaired() });
      }),

    async disconnect() {
      await core.secrets.remove(TOKEN_KEY);
      await core.write('app', ({ db }) => clearLane(db, null).then(() => botLink.write(db, null)));
    },

    async poll() {
      const link = await core.read(botLink.read);
      // With no chat and no open code, polling would only take messages from the device that is paired.
      if (!link || !(link.chatId || openCode(link, core.now()))) return null;
      return core.now() < quietUntil ? quietUntil : fetchMessages(link);
    },

    async receiver() {
      const token = await core.secrets.get(TOKEN_KEY);
      return token ? ({ body }) => call(token, 'sendMessage', body) : null;
    },
  };
}
