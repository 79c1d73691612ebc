import { onLink } from './adapter';

const mockSystem = { link: null, listeners: [] };
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockSystem.link,
  clearInitialURL: () => (mockSystem.link = null),
  addEventListener: (_event, listener) => (mockSystem.listeners = [listener]),
}));

function startJavaScript() {
  const heard = [];
  onLink((link) => heard.push(link));
  return heard;
}

function openFromOutside(url) {
  mockSystem.link = url;
  mockSystem.listeners.forEach((listener) => listener({ url }));
}

test('a link is heard once, whether it came before the start or after, and never again after a restart', () => {
  openFromOutside('promises://item/1');
  expect(startJavaScript()).toEqual(['promises://item/1']);
  const afterRestart = startJavaScript();
  openFromOutside('promises://capture');
  expect(afterRestart).toEqual(['promises://capture']);
  expect(startJavaScript()).toEqual([]);
});
