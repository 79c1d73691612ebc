import type { Unversioned } from '@/domain/recordKinds';
import type { Settings } from '@/domain/settings';
import type { Core } from './core/types';

export async function changeSettings(core: Core, changed: Partial<Settings>): Promise<void> {
  const records = Object.entries(changed).map(([id, value]) => ({ id, value }) as Unversioned<'setting'>);
  await core.write('app', (writer) => writer.put('setting', records));
}
