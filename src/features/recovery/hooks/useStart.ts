import { useEffect, useState } from 'react';
import { LANGUAGES, type Language } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { preferences } from '@/platform/storage/preferences';
import { core } from '@/services/core/live';
import { keptDrafts } from '@/services/drafts/live';
import { databaseFile } from '@/services/recovery/live';
import { changeSettings } from '@/services/settings';
import { offerRepair } from '../repairing';

export interface Start {
  started: boolean;
  failure: { error: unknown } | null;
}

/** A copy of the setting, for when the database that holds it cannot be opened or is lost. */
const LANGUAGE_KEY = 'language';

async function keptLanguage(): Promise<Language | null> {
  const kept = await preferences.get(LANGUAGE_KEY).catch(() => null);
  return LANGUAGES.find((language) => language === kept) ?? null;
}

async function startCore(): Promise<Start> {
  try {
    await Promise.all([core.start(), keptDrafts.load().catch(console.warn)]);
    const uiLanguage = databaseFile.rescued() && (await keptLanguage());
    if (uiLanguage) await changeSettings(core, { uiLanguage });
    return { started: true, failure: null };
  } catch (error) {
    const uiLanguage = await keptLanguage();
    core.state.setState(({ settings }) => ({ settings: { ...settings, uiLanguage } }));
    return { started: false, failure: { error } };
  }
}

/** Starts the core, and offers a repair whenever damage is met after that. */
export function useStart(): Start {
  const [start, setStart] = useState<Start>({ started: false, failure: null });
  const { started } = start;
  const language = useCore(({ settings }) => settings.uiLanguage);

  useEffect(() => void startCore().then(setStart), []);
  useEffect(() => {
    if (started) preferences.set(LANGUAGE_KEY, language ?? '').catch(console.warn);
  }, [started, language]);
  useEffect(() => {
    if (started) databaseFile.onDamage(offerRepair);
  }, [started]);
  return start;
}
