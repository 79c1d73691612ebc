// Stands in for the native halves of the libraries, so that their JavaScript and all of the app's runs as on a phone.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { APP_GROUP } from '@/domain/widgets/snapshotFormat';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Only Metro writes this asset.
jest.mock('../../public/vendor/text-reader.html', () => 1, { virtual: true });
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { exec, query } = await jest.requireActual('@/platform/sqlite/memory').openMemorySqlite();
    const prepare = (sql) => ({
      executeForRawResultAsync: async (params) => ({ getAllAsync: () => query(sql, params) }),
      finalizeAsync: async () => undefined,
    });
    return { execAsync: exec, prepareAsync: async (sql) => prepare(sql) };
  },
}));

/** What the system was asked to schedule, by id. */
export const scheduled = new Map();

const secrets = new Map();
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
let lastId = 0;

const MODULES = {
  ExpoCrypto: { randomUUID: () => `id-${++lastId}` },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => GRANTED },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void scheduled.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
  },
  ExpoSharing: { getSharedPayloads: () => [] },
  FileSystem: { appleSharedContainers: { [APP_GROUP]: 'file:///group/' } },
  CalendarNext: { getCalendarPermissions: async () => REFUSED },
  StoreBilling: { owns: async () => false },
  WidgetBridge: { writeSnapshot: () => undefined },
};

NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };

const core = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule } = core;
core.requireNativeModule = (name) =>
  Object.assign(requireOptionalNativeModule(name) ?? new core.NativeModule(), MODULES[name]);
