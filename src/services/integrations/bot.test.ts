import { HOUR, MINUTE } from '@/domain/time/days';
import { standInNetwork } from '@/testing/network';
import { BOT_TOKEN, createTelegram, OWNER_CHAT } from '@/testing/outsideServices';
import { startProDevice } from '@/testing/proDevice';
import { anItem } from '@/testing/records';
import { listPendingCaptures } from '../capture/pendingCaptures';

const network = standInNetwork();
const STRANGER = { id: 7, type: 'private', first_name: 'Eve' };

async function connected() {
  const [phone, telegram] = [await startProDevice(network.http), createTelegram()];
  network.server.answer = telegram.answer;
  expect(await phone.integrations.bot.connect(`Use this token:\n${BOT_TOKEN}\nKeep it safe`)).toBeNull();
  const link = () => phone.integrations.bot.read();
  const captures = () => phone.core.read(listPendingCaptures);
  return { phone, telegram, link, captures, code: (await link()).pairing.code };
}

async function paired() {
  const bot = await connected();
  bot.telegram.write(`/start ${bot.code}`);
  await bot.phone.runAfter();
  bot.telegram.replies.length = 0;
  return bot;
}

test('only the private chat that sends the code is paired, and the code works once', async () => {
  const { phone, telegram, link, captures, code } = await connected();
  telegram.write('/today', STRANGER);
  telegram.write(code, { id: -9, type: 'group' });
  telegram.write(code.toLowerCase());
  telegram.write(code, STRANGER);
  telegram.write('I will pay Eve a visit', STRANGER);
  await phone.runAfter();
  expect(await link()).toMatchObject({ chatId: '42', chatName: 'Dana', pairing: null, lastUpdateId: 504 });
  expect(telegram.replies.map(({ chat_id }) => chat_id)).toEqual([String(OWNER_CHAT.id)]);
  expect(await captures()).toEqual([]);
});

test('once the code expires, nothing is polled until a new one is made', async () => {
  const { phone, telegram, link, code } = await connected();
  telegram.write(code);
  expect(await phone.runAfter(16 * MINUTE)).toBeNull();
  expect(network.server.received).toHaveLength(1);
  await phone.integrations.bot.pairAgain();
  await phone.runAfter();
  expect((await link()).chatId).toBeNull();
});

test('a message waits to be confirmed, once, even after a restart', async () => {
  const { phone, telegram, captures } = await paired();
  telegram.write('سأرسل الملف غدا');
  await phone.runAfter();
  await phone.relaunch();
  await phone.runAfter();
  expect(await captures()).toMatchObject([{ text: 'سأرسل الملف غدا', source: 'bot' }]);
  expect(phone.state().open).toEqual([]);
  expect(telegram.replies.map(({ text }) => text)).toEqual(['وصلني. افتح تطبيق وعود لتأكيده.']);
});

test('questions are answered in plain text, in their own language', async () => {
  const { phone, telegram, captures } = await paired();
  await phone.capture({ title: '*Send* <b>it</b>', dueAt: '2027-01-06' });
  await phone.capture({
    title: 'العقد',
    direction: 'owed_to_me',
    person: { id: null, name: 'أحمد' },
    dueAt: '2027-01-04',
  });
  for (const text of ['What is owed today?', 'من يدين لي؟', '/today', undefined]) telegram.write(text);
  await phone.runAfter();
  const today =
    'Due on Wed 6 Jan, both ledgers: 1\nYou owe 1 promise. 1 earlier promise is late.\n• *Send* <b>it</b> · I owe · Today';
  expect(telegram.replies.map(({ text }) => text)).toEqual([
    today,
    'المفتوح، مما لي: 1\nلك وعد واحد.\n• العقد · من أحمد · متأخر يومين',
    today,
    expect.stringContaining('Send a promise as text'),
  ]);
  expect(telegram.replies[0]).not.toHaveProperty('parse_mode');
  expect(await captures()).toEqual([]);
});

test('a question that is not understood is kept waiting, in case it is a promise', async () => {
  const { phone, telegram, captures } = await paired();
  telegram.write('Is the passport ready?');
  await phone.runAfter();
  expect(telegram.replies).toMatchObject([{ text: expect.stringMatching(/^I am not sure.*waiting in the app\.$/) }]);
  expect(await captures()).toHaveLength(1);
});

test('a long answer fits one message, and says how much was left out', async () => {
  const { phone, telegram } = await paired();
  const items = Array.from({ length: 60 }, () => anItem({ title: 'x'.repeat(200), direction: 'owed_to_me' }));
  await phone.core.write('import', (writer) => writer.accept('item', items));
  telegram.write('/owed');
  await phone.runAfter();
  const [{ text }] = telegram.replies;
  expect(text.length).toBeLessThanOrEqual(4096);
  expect(text).toContain(`And ${60 - text.match(/•/g).length} more`);
});

test('messages are still taken when Telegram numbers them afresh after an idle week', async () => {
  const { phone, telegram, captures } = await paired();
  await phone.runAfter();
  telegram.nextUpdateId = 3;
  telegram.write('Call Sam');
  await phone.runAfter(8 * 24 * HOUR);
  expect(await captures()).toHaveLength(1);
});

test.each([
  [{ status: 401, body: { ok: false } }, 'rejected'],
  [{ status: 409, body: { ok: false } }, 'conflict'],
  [{ status: 500 }, 'unreachable'],
  [{ body: '<html>' }, 'unreachable'],
  ['hang', 'unreachable'],
])('%j shows as %s, and loses no message', async (answer, problem) => {
  const { phone, telegram, link, captures } = await paired();
  telegram.write('Call Sam');
  network.server.answer = () => answer;
  if (answer === 'hang') network.cutShortAt = 300;
  await phone.runAfter();
  expect((await link()).problem).toBe(problem);
  network.cutShortAt = Infinity;
  network.server.answer = telegram.answer;
  await phone.runAfter(MINUTE);
  expect([(await link()).problem, (await captures()).length]).toEqual([null, 1]);
});

test('a reply waits in the stored queue for as long as Telegram asks', async () => {
  const { phone, telegram, link } = await paired();
  const slowDown = { status: 429, body: { ok: false, parameters: { retry_after: 120 } } };
  network.server.answer = (request) => (request.url.endsWith('sendMessage') ? slowDown : telegram.answer(request));
  telegram.write('/late');
  await phone.runAfter();
  network.server.answer = telegram.answer;
  await phone.relaunch();
  await phone.runAfter(MINUTE);
  expect([telegram.replies, (await link()).backlog.waiting]).toEqual([[], 1]);
  await phone.runAfter(MINUTE);
  expect(telegram.replies).toHaveLength(1);
});

test('a bad token is refused, and disconnecting leaves nothing behind', async () => {
  const { phone, link } = await paired();
  const { bot } = phone.integrations;
  expect(await bot.connect('hello')).toBe('token');
  expect(await bot.connect(`987654321:${'x'.repeat(35)}`)).toBe('rejected');
  expect(await bot.connect(BOT_TOKEN)).toBeNull();
  expect((await link()).chatId).toBe('42');
  await bot.disconnect();
  network.server.received.length = 0;
  await phone.runAfter();
  expect([await link(), await phone.core.secrets.get('bot-token'), network.server.received]).toEqual([null, null, []]);
});
