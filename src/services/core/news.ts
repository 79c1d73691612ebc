import type { RecordKind } from '@/domain/records/kinds';
import type { DeviceSettings } from '@/domain/records/settings';
import type { News } from './types';

export const changesRecords = (news: News, ...kinds: RecordKind[]): boolean =>
  news.type === 'records' && news.edits.some(({ kind }) => kinds.includes(kind));

export const changesDevice = (news: News, ...names: (keyof DeviceSettings)[]): boolean =>
  news.type === 'device' && names.some((name) => name in news.changed);

export const opensApp = (news: News): boolean =>
  news.type === 'wake' && (news.reason === 'launch' || news.reason === 'resume');
