import { isObject, isSame } from '../common/values';
import { DEFAULT_SETTINGS, type Settings } from '../records/settings';
import type { Instant } from '../time/days';
import { FORMAT_VERSION } from './backup';
import { checked, checkedList } from './checking';
import { BackupError } from './faults';
import { readFiled } from './filing';
import { SETTING_NAMES, settingValue, type Filed } from './recordSchemas';

type BackupFile = Record<string, unknown>;

export function settingsIn(file: BackupFile): Settings {
  // Every other part of the file is a list, so a list of one is understood too.
  const [alone] = Array.isArray(file.settings) && file.settings.length < 2 ? file.settings : [file.settings];
  const given: unknown = alone ?? {};
  if (!isObject(given)) throw new BackupError({ problem: 'invalid', path: 'settings' });
  const named = SETTING_NAMES.filter((name) => given[name] !== undefined && given[name] !== null);
  const values = named.map((name) => [name, checked(settingValue(name), given[name], `settings.${name}`)]);
  const settings = { ...DEFAULT_SETTINGS, ...(Object.fromEntries(values) as Partial<Settings>) };
  if (settings.workStart >= settings.workEnd) throw new BackupError({ problem: 'hours', path: 'settings.workEnd' });
  return settings;
}

/** Those that the file lists as chosen. Any other that is not the default was chosen by the time the file was made. */
export function chosenSettings(file: BackupFile, settings: Settings, exportedAt: Instant | null): Filed<'setting'>[] {
  const read = (value: unknown, path: string): Filed<'setting'> => readFiled('setting', value, path, FORMAT_VERSION);
  const listed = checkedList(file, 'chosenSettings', read);
  return SETTING_NAMES.flatMap((id) => {
    const [value, chosen] = [settings[id], listed.find((each) => each.id === id)];
    if (chosen && isSame(chosen.value, value)) return chosen;
    return chosen || !isSame(value, DEFAULT_SETTINGS[id]) ? { id, value, updatedAt: exportedAt ?? 0 } : [];
  });
}
