import { botLink, queueCalls } from '@/data/integrations/connections';
import type { Writer } from '@/data/records/writer';
import { dayOf } from '@/domain/time/days';
import { openCode, type BotLink } from '@/domain/integrations/botLink';
import { replyBody, type BotMessage } from '@/domain/integrations/telegram';
import { directionOf, languageOf, toWesternDigits } from '@/domain/common/text';
import { doubtText } from '@/i18n/wording/assistant';
import { answerMessage } from '@/i18n/wording/bot';
import { type StringKey } from '@/i18n/words';
import { understand } from '../assistant/understand';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';
import { addPendingCapture } from '../capture/pendingCaptures';

const COMMANDS = new Map<string, StringKey>([
  ['today', 'assistant.examples.today'],
  ['late', 'assistant.examples.late'],
  ['owed', 'assistant.examples.owed'],
]);

/** Acts on a message from the paired chat, and gives the reply, in the message's own language. */
async function replyTo(core: Core, writer: Writer, id: string, { text, writtenAt }: BotMessage): Promise<string> {
  const state = core.state.getState();
  const command = /^\/(\w+)/.exec(text)?.[1]?.toLowerCase();
  const words = command || !directionOf(text) ? wordsIn(state) : wordsIn(state).in(languageOf(text));
  const question = command && COMMANDS.get(command);
  if (!text || (command && !question)) return words.t('integrations.bot.says.help');

  // A command asks about now, and any other text about the moment when it was written.
  const asked = question ? { text: words.t(question), at: writer.now } : { text, at: writtenAt ?? writer.now };
  const current = { ...state, today: dayOf(writer.now) };
  const meaning = await understand(writer.db, current, asked.text, asked.at);
  if (meaning.kind === 'list') return answerMessage(words, meaning.answer, current);
  await addPendingCapture(writer, { id, text, source: 'bot', at: writtenAt });
  if (meaning.kind === 'capture') return words.t('integrations.bot.says.captured');
  return `${doubtText(words, meaning.missing)} ${words.t('assistant.keptWaiting')}`;
}

/** One transaction takes the messages and moves `lastUpdateId` past them, so that none is lost or taken twice. */
export async function takeMessages(core: Core, writer: Writer, stored: BotLink, messages: BotMessage[]): Promise<void> {
  const { db, now } = writer;
  const link = { ...stored };
  for (const message of messages) {
    const { updateId, chatId, chatName, text } = message;
    Object.assign(link, { lastUpdateId: updateId, lastUpdateAt: now });
    const code = openCode(link, now);
    const pairs =
      code !== null &&
      toWesternDigits(text)
        .replace(/^\/start\s+/, '')
        .toUpperCase() === code;
    if (chatId === null || !(pairs || chatId === link.chatId)) continue;

    if (pairs) Object.assign(link, { chatId, chatName, pairing: null });
    const id = `bot-${link.username}-${updateId}`;
    const { t } = wordsIn(core.state.getState());
    const reply = pairs
      ? `${t('integrations.bot.says.paired')} ${t('integrations.bot.says.help')}`
      : await replyTo(core, writer, id, message);
    const [label = ''] = reply.split('\n');
    await queueCalls(db, [{ id, webhookId: null, event: null, label, body: replyBody(chatId, reply) }], now);
  }
  await botLink.write(db, link);
}
