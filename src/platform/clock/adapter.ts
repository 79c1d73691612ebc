import { getCalendars } from 'expo-localization';

export const usesTwelveHours = (): boolean => getCalendars()[0].uses24hourClock === false;
