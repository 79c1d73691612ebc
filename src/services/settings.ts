import type { Unversioned } from '@/domain/records/kinds';
import type { Settings } from '@/domain/records/settings';
import type { Core } from './core/types';

export async function changeSettings(core: Core, changed: Partial<Settings>): Promise<void> {
  const records = Object.entries(changed).map(([id, value]) => ({ id, value }) as Unversioned<'setting'>);
  await core.write('app', (writer) => writer.put('setting', records));
}
