import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '@/theme/metrics';

/** Scrolls its content. When the keyboard shortens it, the field being typed in is kept in sight. */
export function FormScroll({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<FocusEvent['target'] | null>(null);
  const offset = useRef(0);

  const remember = (event: FocusEvent): void => {
    // A sheet's fields would otherwise reach the screen under it too.
    event.stopPropagation();
    focused.current = event.target;
  };
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.md - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={reveal}
    >
      <View ref={content} collapsable={false} onFocus={remember} onBlur={() => (focused.current = null)} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}
