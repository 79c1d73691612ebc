import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Language } from '@/domain/records/types';
import { deviceLocale } from '../device';
import type { Recogniser, Speech } from './types';
import { reportError, USUAL_LOCALE } from './webSpeechTerms';

const system = Platform.OS === 'ios' ? 'ios' : 'android';

async function recogniserFor(language: Language): Promise<Recogniser | null> {
  // Android lists the languages that are downloaded; iOS lists all that it knows.
  const { installedLocales } = await recognition.getSupportedLocales({}).catch(() => ({ installedLocales: [] }));
  const installed = installedLocales
    .map((tag) => tag.replace('_', '-'))
    .filter((tag) => tag.startsWith(`${language}-`));
  const found = [deviceLocale(), USUAL_LOCALE[language], ...installed].find((tag) => installed.includes(tag));

  // iOS vouches only for the phone's own locale, and silently uses its servers for one that it cannot do itself.
  const vouchedFor = found !== undefined && (system === 'android' || found === deviceLocale());
  const onDevice = vouchedFor && recognition.supportsOnDeviceRecognition();
  if (!onDevice && !recognition.isRecognitionAvailable()) return null;
  return { locale: found ?? USUAL_LOCALE[language], onDevice };
}

export const speech: Speech = {
  system,
  recogniserFor,
  requestPermission: async () => (await recognition.requestPermissionsAsync()).granted,

  listen({ locale, onDevice }, listener) {
    const subscriptions = [
      recognition.addListener('result', ({ results: [best] }) => {
        if (best?.transcript) listener.onText(best.transcript);
      }),
      recognition.addListener('nomatch', () => listener.onFailure('silence')),
      recognition.addListener('error', ({ error }) => reportError(listener, error)),
      recognition.addListener('end', () => {
        unsubscribe();
        listener.onEnd();
      }),
    ];
    const unsubscribe = (): void => subscriptions.forEach((subscription) => subscription.remove());

    // Asked of iOS every time, since it then stays on the device wherever it can.
    recognition.start({
      lang: locale,
      interimResults: true,
      requiresOnDeviceRecognition: onDevice || system === 'ios',
    });
    return {
      stop: () => recognition.stop(),
      abort() {
        unsubscribe();
        recognition.abort();
      },
    };
  },
};
