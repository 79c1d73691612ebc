import { questionPrompt, rewritePrompt } from '@/domain/ai/prompts';
import { standInNetwork } from '@/testing/network';
import { chatCompletion, KEY_REJECTED } from '@/testing/outsideServices';
import { startProDevice } from '@/testing/proDevice';
import { createCloudAi } from './cloudAi';

const network = standInNetwork();
const prompt = rewritePrompt({ text: 'Any news on the contract?', tone: 'formal', language: 'ar' });
const OPENAI = { provider: 'openai', baseUrl: '', model: 'small', key: 'sk-first' };

async function setUp(form = {}) {
  const device = await startProDevice(network.http);
  const ai = createCloudAi(device.core, network.http);
  expect(await ai.save({ ...OPENAI, ...form })).toBeNull();
  network.server.answer = () => chatCompletion(' Rewritten\n');
  return { device, ai };
}

test('nothing is sent before consent, which lasts until the app restarts or the host changes', async () => {
  const { device, ai } = await setUp();
  expect(await ai.ask(prompt)).toEqual({ consentFor: 'api.openai.com' });
  expect(network.server.received).toEqual([]);
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ text: 'Rewritten' });
  expect(await ai.ask(prompt)).toEqual({ text: 'Rewritten' });

  expect(await createCloudAi(device.core, network.http).ask(prompt)).toEqual({ consentFor: 'api.openai.com' });
  await ai.save({ ...OPENAI, provider: 'anthropic' });
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ consentFor: 'api.anthropic.com' });
  expect(network.server.received).toHaveLength(2);
});

test('a question is shown every time, and takes no note along', async () => {
  const { device, ai } = await setUp();
  await device.capture({
    title: 'Send the file',
    note: 'door code 4711',
    person: { id: null, name: 'Sam' },
    dueAt: '2027-01-07',
  });
  const question = questionPrompt('What first?', device.state());
  await ai.ask(prompt, 'api.openai.com');
  await ai.ask(question, 'api.openai.com');
  expect(await ai.ask(question)).toEqual({ consentFor: 'api.openai.com' });
  expect(JSON.parse(network.server.received[1].body).messages[1].content).toBe(
    'What first?\n\nToday is 2027-01-06. Open promises (1 of 1):\nI owe | 2027-01-07 | normal urgency | Sam | Send the file',
  );
});

test('OpenAI gets exactly the shown text, and a key cleaned of what pasting added', async () => {
  const { ai } = await setUp({ key: '\u200f Bearer sk-first\n' });
  await ai.ask(prompt, 'api.openai.com');
  const [{ url, headers, body }] = network.server.received;
  expect([url, headers.authorization]).toEqual(['https://api.openai.com/v1/chat/completions', 'Bearer sk-first']);
  expect(JSON.parse(body)).toEqual({
    model: 'small',
    store: false,
    messages: [
      { role: 'developer', content: expect.stringContaining('formal tone, in Arabic') },
      { role: 'user', content: prompt.text },
    ],
  });
});

test('Anthropic is spoken to in its own shape, and only whole answers are taken', async () => {
  const { ai } = await setUp({ provider: 'anthropic' });
  const content = [{ type: 'thinking', thinking: 'Hm' }, ...['أهلًا ', 'بك'].map((text) => ({ type: 'text', text }))];
  network.server.answer = () => ({ body: { content, stop_reason: 'end_turn' } });
  expect(await ai.ask(prompt, 'api.anthropic.com')).toEqual({ text: 'أهلًا بك' });
  const [{ url, headers, body }] = network.server.received;
  expect([url, headers['anthropic-version']]).toEqual(['https://api.anthropic.com/v1/messages', '2026-10-21']);
  expect(JSON.parse(body)).toEqual({
    model: 'small',
    max_tokens: 4096,
    system: prompt.instructions,
    messages: [{ role: 'user', content: prompt.text }],
  });

  network.server.answer = () => ({ body: { content, stop_reason: 'max_tokens' } });
  expect(await ai.ask(prompt)).toEqual({ failure: 'unusable' });
});

test.each([
  ['https://llm.test/v1/', 'https://llm.test/v1/chat/completions'],
  [' HTTPS://LLM.test ', 'https://llm.test/chat/completions'],
  ['https://llm.test/v1/chat/completions?api-version=2', 'https://llm.test/v1/chat/completions?api-version=2'],
])('the compatible address %s is called at %s', async (baseUrl, url) => {
  const { ai } = await setUp({ provider: 'compatible', baseUrl });
  await ai.ask(prompt, 'llm.test');
  expect(network.server.received[0].url).toBe(url);
});

test.each([
  ['acceptance check 12: a 401', KEY_REJECTED, 'keyRejected'],
  ['a 429', { status: 429 }, 'limited'],
  ['a 500', { status: 500 }, 'unavailable'],
  ['an unknown model', { status: 404 }, 'refused'],
  ['a redirect', { status: 307, headers: { location: '/other.test/' } }, 'refused'],
  ['a web page', { body: '<html>Sign in to Wi-Fi</html>' }, 'unusable'],
  ['JSON of another shape', { body: { choices: 7 } }, 'unusable'],
  ['no content', chatCompletion(null), 'unusable'],
  ['a refusal', { body: { choices: [{ message: { content: null, refusal: 'No.' } }] } }, 'declined'],
  ['a filtered answer', chatCompletion('Dear', 'content_filter'), 'declined'],
  ['thinking that never ends', chatCompletion('<think>Hm'), 'unusable'],
  ['half an answer in Mistral’s words', chatCompletion('Dear', 'model_length'), 'unusable'],
  ['half an answer', chatCompletion('Dear', 'length'), 'unusable'],
])('%s is reported as what it is', async (_, answer, failure) => {
  const { ai } = await setUp();
  network.server.answer = () => answer;
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ failure });
});

test('a compatible provider gets the older role alone, and may answer in parts or with a bare list', async () => {
  const form = { ...OPENAI, provider: 'compatible', baseUrl: 'https://llm.test/v1' } as const;
  const { ai } = await setUp(form);
  const thinking = { type: 'thinking', thinking: [{ type: 'text', text: 'Hm' }] };
  network.server.answer = () =>
    chatCompletion([thinking, ...['Any ', 'news?'].map((text) => ({ type: 'text', text }))]);
  expect(await ai.ask(prompt, 'llm.test')).toEqual({ text: 'Any news?' });
  expect(JSON.parse(network.server.received[0].body)).toEqual({
    model: 'small',
    messages: [
      { role: 'system', content: prompt.instructions },
      { role: 'user', content: prompt.text },
    ],
  });

  network.server.answer = () => ({ body: [{ id: 'small' }, { id: 'large' }] });
  expect(await ai.listModels(form)).toEqual({ models: ['small', 'large'] });
});

test('a hang is given 30 seconds, and being offline is the same failure', async () => {
  const { ai } = await setUp();
  network.cutShortAt = 300;
  network.server.answer = () => 'hang';
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ failure: 'unavailable' });
  expect(network.timeouts).toEqual([30_000]);
  network.server.close();
  expect(await ai.ask(prompt)).toEqual({ failure: 'unavailable' });
});

test('a stored key is kept for its own host, and reaches no other', async () => {
  const { ai } = await setUp();
  network.server.answer = () => ({ body: { data: [{ id: 'small' }, { id: 'large' }, null] } });
  const elsewhere = { ...OPENAI, provider: 'compatible', baseUrl: 'https://other.test/v1', key: '' };
  expect(await ai.listModels({ ...OPENAI, key: '' })).toEqual({ models: ['small', 'large'] });
  expect(await ai.listModels({ ...OPENAI, provider: 'anthropic', key: '' })).toEqual({ fault: 'keyMissing' });
  await ai.listModels(elsewhere);
  await ai.save(elsewhere);
  await ai.ask(prompt, 'other.test');
  expect(network.server.received.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer sk-first',
    undefined,
    undefined,
  ]);
});

test.each([
  [{ provider: 'compatible', baseUrl: 'http://llm.test' }, 'baseUrl'],
  [{ provider: 'compatible', baseUrl: 'https://me:word@llm.test' }, 'baseUrl'],
  [{ key: 'sk-a\nx-other: b' }, 'key'],
  [{ model: ' ' }, 'model'],
])('%j is refused, and the setup stays', async (form, fault) => {
  const { ai } = await setUp();
  expect(await ai.save({ ...OPENAI, ...form })).toBe(fault);
  expect(await ai.readSetup()).toEqual({ provider: 'openai', baseUrl: 'https://api.openai.com/v1', model: 'small' });
});

test('nothing is sent without Pro, or once the key is removed', async () => {
  const { device, ai } = await setUp();
  await device.core.setDevice({ proUnlocked: false });
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ failure: 'notSetUp' });
  await device.core.setDevice({ proUnlocked: true });
  await ai.remove();
  expect(await ai.ask(prompt, 'api.openai.com')).toEqual({ failure: 'notSetUp' });
  expect([network.server.received, await device.core.secrets.get('ai-key')]).toEqual([[], null]);
});
