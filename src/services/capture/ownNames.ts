import { isSameSpeaker } from '@/domain/capture/messages/speakers';
import type { Core } from '../core/types';
import { changeSettings } from '../settings';

const othersThan = (core: Core, name: string): string[] =>
  core.state.getState().settings.ownNames.filter((own) => !isSameSpeaker(own, name));

/** What a chat calls the user. */
export const rememberOwnName = (core: Core, name: string): Promise<void> =>
  changeSettings(core, { ownNames: [...othersThan(core, name), name] });

export const forgetOwnName = (core: Core, name: string): Promise<void> =>
  changeSettings(core, { ownNames: othersThan(core, name) });
