import { z } from 'zod';
import { confirmCapture } from '@/services/capture/confirm';
import { previewSaid, tellAssistant } from '@/services/assistant/conversation';
import { namePromise } from '../stage';
import { step } from '../step';
import { capturedText } from './capture';

export const askSteps = {
  /** A statement is confirmed, as by the main button. A coming turn is listed as its series' open turn. */
  ask: step({ text: capturedText, as: z.string().optional() }, async ({ stage, device, core }, given) => {
    const said = await tellAssistant(core, given.text);
    const { meaning } = said;
    let itemIds: string[] = [];
    if (meaning.kind === 'list') {
      const { items, comingTurns } = meaning.answer;
      itemIds = [...new Set(items.map(({ id }) => comingTurns[id] ?? id))];
    } else if (meaning.kind === 'capture') {
      ({ ids: itemIds, undo: device.lastUndo } = await confirmCapture(
        core,
        previewSaid(core.state.getState(), said),
        said.id,
      ));
      if (given.as && itemIds[0]) await namePromise(stage, device, given.as, itemIds[0]);
    }
    device.output.answer = { kind: meaning.kind, itemIds };
  }),
};
