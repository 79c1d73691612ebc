import { botLink, queueCalls } from '@/data/integrations/connections';
import type { Writer } from '@/data/records/writer';
import { readMessage } from '@/domain/assistant/question';
import { dayOf } from '@/domain/time/days';
import { openCode, type BotLink } from '@/domain/integrations/botLink';
import { replyBody, type BotMessage } from '@/domain/integrations/telegram';
import { directionOf, languageOf, toWesternDigits } from '@/domain/common/text';
import { answerMessage } from '@/i18n/wording/bot';
import { type StringKey } from '@/i18n/words';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';
import { addPendingCapture } from '../capture/pendingCaptures';
import { previewCapture } from '../capture/preview';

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

  const ledgers = { ...state, today: dayOf(writer.now) };
  // A question inside a chat or a list was not put to the bot.
  const { rows } = previewCapture(state, { text, writtenAt: writtenAt ?? writer.now });
  const isCopied = rows.some(({ row }) => row.message) || rows.filter(({ ticked }) => ticked).length > 1;
  const meaning = isCopied ? 'promise' : readMessage(question ? words.t(question) : text, ledgers);
  if (meaning === 'unclear') return words.t('assistant.unclear');
  if (meaning !== 'promise') return answerMessage(words, meaning, ledgers);
  await addPendingCapture(writer, { id, text, source: 'bot', at: writtenAt });
  return words.t('integrations.bot.says.captured');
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
