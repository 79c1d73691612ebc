import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { wordsFor, type Words } from '@/i18n/words';
import { useTextScale } from '@/platform/display/adapter';
import { DARK, LIGHT, type ColorRoles } from '@/theme/colors';
import { LARGE_TEXT, NARROW_WIDTH } from '@/theme/metrics';
import { TapShield } from './TapShield';

const WordsContext = createContext(wordsFor('en'));
const ColorsContext = createContext(LIGHT);
const LargeTextContext = createContext(false);
const NarrowContext = createContext(false);

export const useWords = (): Words => use(WordsContext);

export const useColors = (): ColorRoles => use(ColorsContext);

export const useLargeText = (): boolean => use(LargeTextContext);

export const useNarrow = (): boolean => use(NarrowContext);

interface Props {
  words: Words;
  scheme: 'light' | 'dark';
  children: ReactNode;
}

/** Sets the language, direction, colours and room of all that is inside it. */
export function Appearance({ words, scheme, children }: Props): ReactElement {
  const colors = scheme === 'dark' ? DARK : LIGHT;
  const largeText = useTextScale() > LARGE_TEXT;
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <WordsContext value={words}>
      <ColorsContext value={colors}>
        <LargeTextContext value={largeText}>
          <NarrowContext value={narrow}>
            <View {...{ dir: words.rightToLeft ? 'rtl' : 'ltr' }} style={{ flex: 1, backgroundColor: colors.page }}>
              {children}
              <TapShield />
            </View>
          </NarrowContext>
        </LargeTextContext>
      </ColorsContext>
    </WordsContext>
  );
}
