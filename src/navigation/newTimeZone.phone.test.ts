import { getCalendars } from 'expo-localization';
import { restartApp } from '@/platform/display/adapter';
import { takeUpNewTimeZone } from './newTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Asia/Riyadh' }]) }));
jest.mock('@/platform/display/adapter', () => ({ restartApp: jest.fn() }));
jest.mock('@/services/core/live', () => ({ core: { async settled() {} } }));

test('the app restarts after travel, but never over an open form', async () => {
  await takeUpNewTimeZone(() => true);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  await takeUpNewTimeZone(() => false);
  expect(restartApp).not.toHaveBeenCalled();

  await takeUpNewTimeZone(() => true);
  expect(restartApp).toHaveBeenCalledTimes(1);
});
