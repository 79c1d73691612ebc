import type { Answer, Received } from './httpsServer';

// Built from the types that each service publishes. They show how the app takes each answer, not that its calls are right.

export const chatCompletion = (content: string | object[] | null, finish_reason = 'stop'): Answer => ({
  body: { object: 'chat.completion', choices: [{ index: 0, finish_reason, message: { role: 'assistant', content } }] },
});

export const KEY_REJECTED: Answer = { status: 401, body: { error: { message: 'Incorrect API key provided' } } };

export const BOT_TOKEN = `123456789:${'stand-in'.repeat(4)}`;
export const OWNER_CHAT = { id: 42, type: 'private', first_name: 'Dana' };

/** As Telegram does, it keeps each update until an offset passes it. */
export function createTelegram() {
  const telegram = {
    nextUpdateId: 500,
    updates: [] as { update_id: number; message: object }[],
    replies: [] as { chat_id: string; text: string }[],
    write: (text: string | undefined, chat: object = OWNER_CHAT) =>
      telegram.updates.push({ update_id: telegram.nextUpdateId++, message: { chat, text } }),
    answer({ url, body }: Received): Answer {
      const [, token, method] = /^https:\/\/api\.telegram\.org\/bot(.*)\/(\w+)$/.exec(url) ?? [];
      if (token !== BOT_TOKEN)
        return { status: 401, body: { ok: false, error_code: 401, description: 'Unauthorized' } };
      if (method === 'getMe')
        return { body: { ok: true, result: { id: 123456789, is_bot: true, username: 'dana_bot' } } };
      const sent = JSON.parse(body);
      if (method === 'sendMessage') return { body: { ok: true, result: { message_id: telegram.replies.push(sent) } } };
      telegram.updates = telegram.updates.filter(({ update_id }) => update_id >= sent.offset);
      return { body: { ok: true, result: telegram.updates.slice(0, sent.limit) } };
    },
  };
  return telegram;
}
