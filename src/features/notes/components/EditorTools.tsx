import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pen from 'lucide-react-native/icons/pen';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { RoundButton } from '@/components/core/RoundButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { FONTS } from '@/theme/fonts';
import { radius, space } from '@/theme/metrics';
import type { EditorModel } from '../hooks/useNoteEditor';
import { GoToPageSheet } from './GoToPageSheet';

const TOOLS = [
  { name: 'pen', glyph: Pen },
  { name: 'eraser', glyph: Eraser },
] as const;

export function EditorTools(model: EditorModel & { canAddPage: boolean }): ReactElement {
  const { t, digits } = useWords();
  const colors = useColors();
  const [askingPage, setAskingPage] = useState(false);
  const { tool, page, pageCount, turnTo } = model;
  const onLastPage = page === pageCount - 1;

  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        <View role="radiogroup" aria-label={t('notes.tool')} style={styles.group}>
          {TOOLS.map(({ name, glyph }) => (
            <Touchable
              key={name}
              role="radio"
              label={t(`notes.${name}`)}
              aria-checked={tool === name}
              onPress={() => model.chooseTool(name)}
              style={[styles.tool, { backgroundColor: tool === name ? colors.accent : colors.inset }]}
            >
              <Icon glyph={glyph} size={22} tone={tool === name ? 'onHue' : 'text'} />
            </Touchable>
          ))}
        </View>
        <RoundButton
          label={t('common.undo')}
          glyph={Undo}
          directional
          repeats
          disabled={!model.canUndo}
          onPress={model.undo}
        />
        <RoundButton
          label={t('notes.redo')}
          glyph={Redo}
          directional
          repeats
          disabled={!model.canRedo}
          onPress={model.redo}
        />
      </View>
      <View style={styles.pages}>
        <RoundButton
          label={t('notes.previousPage')}
          repeats
          glyph={ChevronLeft}
          directional
          disabled={page === 0}
          onPress={() => turnTo(page - 1)}
        />
        <Touchable
          label={`${t('notes.pageOf', { page: page + 1, total: pageCount })}. ${t('notes.goToPage')}`}
          onPress={() => setAskingPage(true)}
          style={styles.number}
        >
          <Text variant="tab" centered style={styles.figures}>{`${digits(page + 1)} / ${digits(pageCount)}`}</Text>
        </Touchable>
        {onLastPage && model.canAddPage ? (
          <RoundButton label={t('notes.addPage')} glyph={FilePlus} onPress={model.addPage} />
        ) : (
          <RoundButton
            label={t('notes.nextPage')}
            repeats={page + 2 < pageCount}
            glyph={ChevronRight}
            directional
            disabled={onLastPage}
            onPress={() => turnTo(page + 1)}
          />
        )}
      </View>
      {askingPage && <GoToPageSheet pageCount={pageCount} turnTo={turnTo} onClose={() => setAskingPage(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  group: { flexDirection: 'row', gap: space.xs },
  pages: { flexDirection: 'row' },
  tool: { alignItems: 'center', borderRadius: radius.pill },
  number: { paddingHorizontal: space.xs },
  figures: { fontFamily: FONTS.strong },
});
