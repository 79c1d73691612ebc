import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Blank, ReadFailure, Waiting } from '@/components/feedback/Placeholders';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { space } from '@/theme/metrics';
import type { EditorModel } from '../hooks/useNoteEditor';
import { DeletePageButton } from './DeletePageButton';
import { EditorTools } from './EditorTools';
import { NotePage } from './NotePage';

export function EditorView(model: EditorModel): ReactElement {
  const { t } = useWords();
  const { status, note, page, strokes, tool } = model;

  if (!note) {
    return (
      <Screen title={t('common.tabs.Notes')}>
        {status === 'loading' && <Waiting />}
        {status === 'unreadable' && <ReadFailure onRetry={model.reload} />}
        {status === 'gone' && <Blank glyph={FileX} title={t('notes.noteGone')} hint={t('notes.goneHint')} />}
      </Screen>
    );
  }

  return (
    <Screen
      title={note.title}
      typed
      wide
      scrolls={false}
      overline={tool ? undefined : t('notes.readOnly')}
      actions={
        <>
          {tool && note.kind === 'notebook' && model.pageCount > 1 && <DeletePageButton {...model} />}
          <RoundButton label={t('notes.export')} glyph={Share} disabled={model.sharing} onPress={model.share} />
        </>
      }
      footer={<EditorTools {...model} canAddPage={note.kind === 'notebook'} />}
    >
      <NotePage
        note={note}
        page={page}
        label={t('notes.canvas', { page: page + 1, count: strokes.length })}
        strokes={strokes}
        tool={tool}
        onChange={model.change}
      />
      {model.saveFailed && (
        <View style={styles.overPage}>
          <Banner
            hue="late"
            glyph={TriangleAlert}
            message={t('notes.strokesNotSaved')}
            actions={[{ label: t('common.tryAgain'), onPress: model.saveAgain }]}
          />
        </View>
      )}
      <DiscardGuard unsaved={model.saveFailed} title={t('notes.leaveUnsaved')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ overPage: { position: 'absolute', top: 0, start: space.lg, end: space.lg } });
