import type { ClockTime, Day } from '../time/days';
import type { Visit } from '../today/visits';
import type { Language } from './types';
import type { WorkingWeek } from '../time/workingTime';

/** Follows the user from device to device, through sync and backups. */
export interface Settings extends WorkingWeek {
  morningBriefAt: ClockTime;
  morningBriefEnabled: boolean;
  earlyNudges: boolean;
  /** Null follows the phone. */
  uiLanguage: Language | null;
  arabicDigits: boolean;
  showHijri: boolean;
  /** The names under which the user appears in chats. */
  ownNames: readonly string[];
}

export const DEFAULT_SETTINGS: Settings = {
  workingDays: [0, 1, 2, 3, 4],
  workStart: '09:00',
  workEnd: '17:00',
  timeOff: [],
  morningBriefAt: '08:00',
  morningBriefEnabled: true,
  earlyNudges: true,
  uiLanguage: null,
  arabicDigits: false,
  showHijri: false,
  ownNames: [],
};

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Belongs to one device, and is never synced or imported. */
export interface DeviceSettings {
  welcomed: boolean;
  theme: (typeof THEME_CHOICES)[number];
  name: string;
  ringEnabled: boolean;
  /** Today has said that this device does not ring, and the user wants it so. */
  quietOnPurpose: boolean;
  /** The first day of the latest feast for which time off was offered and answered. */
  feastOffered: Day | null;
  hideInAlerts: boolean;
  hideInWidgets: boolean;
  syncEnabled: boolean;
  /** The store's last answer. */
  proUnlocked: boolean;
  proLockEnabled: boolean;
  lastVisit: Visit | null;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  welcomed: false,
  theme: 'system',
  name: '',
  ringEnabled: true,
  quietOnPurpose: false,
  feastOffered: null,
  hideInAlerts: false,
  hideInWidgets: false,
  syncEnabled: false,
  proUnlocked: false,
  proLockEnabled: false,
  lastVisit: null,
};
