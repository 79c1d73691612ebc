import { localValue } from '@/data/database/localValues';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Language } from '@/domain/records/types';
import type { Core } from '../core/types';
import { changeSettings } from '../settings';

export interface WelcomeDraft {
  text: string;
  edits: Partial<ItemDraft>;
}

const keptDraft = localValue<WelcomeDraft | null>('welcome-draft', null);

export const readWelcomeDraft = (core: Core): Promise<WelcomeDraft | null> => core.read(keptDraft.read);

/** A phone reloads the app to change its direction, so what was typed is stored first. */
export async function switchWelcomeLanguage(core: Core, uiLanguage: Language, draft: WelcomeDraft): Promise<void> {
  await core.write('app', ({ db }) => keptDraft.write(db, draft));
  await changeSettings(core, { uiLanguage });
}

export async function finishWelcome(core: Core): Promise<void> {
  await core.write('app', ({ db }) => keptDraft.write(db, null));
  await core.setDevice({ welcomed: true });
}
