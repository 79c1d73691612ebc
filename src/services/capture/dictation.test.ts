import { createMemorySpeech } from '@/platform/speech/memory';
import { createDictation } from './dictation';

function dictationWith(phone = {}) {
  const speech = Object.assign(createMemorySpeech(), phone);
  const request = { language: 'ar' as const, onText: jest.fn(), onFailure: jest.fn() };
  return { speech, request, dictation: createDictation(speech) };
}

test('on the device it listens at once, and passes on what it hears', async () => {
  const { speech, request, dictation } = dictationWith();
  await dictation.start(request);
  speech.listener.onText('سأرسل الملف');
  expect(request.onText).toHaveBeenCalledWith('سأرسل الملف', '');
  dictation.stop();
  expect([dictation.step.getState(), speech.listener]).toEqual(['idle', null]);
});

test('where audio would leave the device, it asks first, once for each language', async () => {
  const { speech, request, dictation } = dictationWith({ where: 'server' });
  await dictation.start(request);
  expect([dictation.step.getState(), speech.listener]).toEqual(['asking', null]);
  dictation.cancel();
  await dictation.start(request);
  expect(dictation.step.getState()).toBe('asking');

  await dictation.allow(request);
  dictation.stop();
  await dictation.start(request);
  expect(dictation.step.getState()).toBe('listening');
  dictation.stop();
  await dictation.start({ ...request, language: 'en' });
  expect(dictation.step.getState()).toBe('asking');
});

test.each([
  ['denied', { permitted: false }],
  ['unavailable', { where: 'nowhere' }],
  ['failed', { recogniserFor: () => Promise.reject(new Error('busy')) }],
])('it reports "%s" and does not listen', async (failure, phone) => {
  const { speech, request, dictation } = dictationWith(phone);
  await dictation.start(request);
  expect(request.onFailure).toHaveBeenCalledWith(failure);
  expect([dictation.step.getState(), speech.listener]).toEqual(['idle', null]);
});

test('leaving while it starts never opens the microphone', async () => {
  const { speech, request, dictation } = dictationWith();
  const starting = dictation.start(request);
  dictation.cancel();
  await starting;
  expect([dictation.step.getState(), speech.listener]).toEqual(['idle', null]);
});
