import type { Direction } from '@/domain/records/types';
import type { RingName } from '@/domain/today/rings';

/** Colours that carry meaning. Each has a `…Soft` ground for chips and ring tracks. */
export const HUES = ['accent', 'iOwe', 'owedToMe', 'late', 'warning'] as const;

export type Hue = (typeof HUES)[number];
export type Tone = Hue | 'text' | 'muted' | 'onHue' | 'onNotice' | 'noticeAction';
export type ColorRoles = Record<
  Tone | `${Hue}Soft` | 'page' | 'card' | 'inset' | 'raised' | 'line' | 'notice' | 'scrim',
  string
>;

export const DIRECTION_HUE: Record<Direction, Hue> = { i_owe: 'iOwe', owed_to_me: 'owedToMe' };

export const RING_HUES: Record<RingName, Hue> = { dueToday: 'accent', iOwe: 'iOwe', owedToMe: 'owedToMe' };

export const LIGHT: ColorRoles = {
  page: '#F3F3F8',
  card: '#FFFFFF',
  inset: '#E6E6EE',
  raised: '#FFFFFF',
  line: '#EAEAF1',
  text: '#101014',
  muted: '#62626C',
  onHue: '#FFFFFF',
  accent: '#5A3CEB',
  accentSoft: '#E9E5FC',
  iOwe: '#1362BE',
  iOweSoft: '#E0EBF8',
  owedToMe: '#077350',
  owedToMeSoft: '#DFEEE9',
  late: '#BC2828',
  lateSoft: '#F9E6E6',
  warning: '#974D00',
  warningSoft: '#FBEBD9',
  notice: '#1C1C21',
  onNotice: '#F7F7FB',
  noticeAction: '#B9ACFF',
  scrim: '#0B0B0E99',
};

export const DARK: ColorRoles = {
  page: '#0B0B0E',
  card: '#1C1C21',
  inset: '#26262C',
  raised: '#0B0B0E',
  line: '#2B2B32',
  text: '#F7F7FB',
  muted: '#AEAEBA',
  onHue: '#0B0B0E',
  accent: '#A594FF',
  accentSoft: '#2F2C42',
  iOwe: '#62AEFF',
  iOweSoft: '#253142',
  owedToMe: '#3DD6A0',
  owedToMeSoft: '#203734',
  late: '#FF8080',
  lateSoft: '#3D2A2E',
  warning: '#FFB566',
  warningSoft: '#3C3127',
  notice: '#34343C',
  onNotice: '#F7F7FB',
  noticeAction: '#B9ACFF',
  scrim: '#000000B3',
};
