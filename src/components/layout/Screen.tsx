import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, WIDE_COLUMN_WIDTH } from '@/theme/metrics';
import { useColors, useLargeText, useWords } from '../core/Appearance';
import { FormScroll } from '../forms/FormScroll';
import { NoticeBar } from '../feedback/NoticeBar';
import { useNotices } from '../feedback/notices';
import { RoundButton } from '../core/RoundButton';
import { Text } from '../core/Text';
import { InFront } from './inFront';

interface Props {
  title: string;
  /** The title is the user's own text. */
  typed?: boolean;
  /** A small line above the title. */
  overline?: string;
  /** A tab has a large title and no way back; a form closes with a cross. */
  kind?: 'tab' | 'page' | 'form';
  /** Round buttons beside the title. */
  actions?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. It then gets no padding. */
  scrolls?: boolean;
  /** Uses a tablet's width. */
  wide?: boolean;
  children: ReactNode;
}

function Header({ title, typed, overline, kind, actions }: Omit<Props, 'children'>): ReactElement {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <View style={styles.header}>
      {kind === 'page' && (
        <RoundButton label={t('common.back')} glyph={ChevronLeft} directional onPress={navigation.goBack} />
      )}
      {kind === 'form' && <RoundButton label={t('common.close')} glyph={X} onPress={navigation.goBack} />}
      <View style={styles.fill}>
        {!!overline && (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={kind === 'tab' ? 'display' : 'title'}
          typed={typed}
          numberOfLines={2}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

/** Apart from `Screen`, so that a change of focus redraws only this. */
function FocusedNoticeBar(): ReactElement | null {
  const covered = useNotices(({ openSheets }) => openSheets > 0);
  return use(InFront) && !covered ? <NoticeBar /> : null;
}

/** The frame of every screen: safe areas, title, scrolling, the keyboard and notices. */
export function Screen({ kind = 'page', scrolls = true, wide, footer, children, ...header }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The tab bar keeps a tab clear of the home bar. Welcome has a footer in its place.
  const safeArea = {
    paddingTop: top,
    paddingHorizontal: Math.max(left, right),
    paddingBottom: kind === 'tab' && !footer ? 0 : bottom,
  };
  const heading = <Header {...header} kind={kind} />;
  // A tab's title in large text would take a third of a small screen for good.
  const headerScrolls = useLargeText() && kind === 'tab' && scrolls;
  return (
    <View role="main" style={[styles.fill, safeArea, { backgroundColor: useColors().page }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, { maxWidth: wide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH }]}
      >
        {!headerScrolls && heading}
        <View style={styles.fill}>
          {scrolls ? (
            <FormScroll style={styles.content}>
              {headerScrolls && <View style={styles.scrollingHeader}>{heading}</View>}
              {children}
            </FormScroll>
          ) : (
            children
          )}
          <FocusedNoticeBar />
        </View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, paddingBottom: space.md },
  scrollingHeader: { marginHorizontal: -space.lg, marginBottom: -space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});
