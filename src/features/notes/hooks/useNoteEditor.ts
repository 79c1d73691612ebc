import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import type { StrokeChange } from '@/domain/notes/strokes';
import type { Tool } from '@/domain/notes/touches';
import { usePro } from '@/features/pro';
import { attempt } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { createNoteEditor, type EditorState } from '@/services/notes/editor';
import { useNoteTask } from './useNoteTask';

export interface EditorModel extends EditorState {
  /** Null without Pro. */
  tool: Tool | null;
  sharing: boolean;
  chooseTool(tool: Tool): void;
  change(change: StrokeChange): void;
  undo(): void;
  redo(): void;
  turnTo(page: number): void;
  addPage(): void;
  deletePage(): void;
  share(): void;
  reload(): void;
  saveAgain(): void;
}

export function useNoteEditor(id: string): EditorModel {
  const navigation = useNavigation();
  const notSaved = useWords().t('notes.lastStrokesLost');
  const { unlocked, requirePro } = usePro();
  const { busy, share } = useNoteTask();
  const [editor] = useState(() => createNoteEditor(core, id));
  const state = useStore(editor.state);
  const [tool, setTool] = useState<Tool>('pen');
  const saveAgain = (): void => void editor.save().catch(console.warn);

  useEffect(() => {
    void editor.load();
    return editor.watch();
  }, [editor]);

  useEffect(() => {
    const leavingApp = AppState.addEventListener('change', () => void editor.save().catch(console.warn));
    return () => {
      leavingApp.remove();
      void attempt(editor.save, notSaved);
    };
  }, [editor, notSaved]);

  // iOS would take a stroke for a swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return {
    ...state,
    tool: unlocked ? tool : null,
    sharing: busy,
    chooseTool: (chosen) => requirePro() && setTool(chosen),
    change: (change) => requirePro() && editor.change(change),
    undo: () => requirePro() && editor.undo(),
    redo: () => requirePro() && editor.redo(),
    addPage: () => requirePro() && editor.addPage(),
    deletePage: () => requirePro() && editor.deletePage(),
    turnTo: editor.turnTo,
    share: () => share(id, editor.save),
    reload: () => void editor.load(),
    saveAgain,
  };
}
