import User from 'lucide-react-native/icons/user';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips, Tag } from '@/components/core/Chip';
import { faultIn, type PersonChoice } from '@/domain/ledger/itemDraft';
import type { Direction } from '@/domain/records/types';
import { foldedName, searchPeople } from '@/domain/ledger/search';
import { fold } from '@/domain/common/text';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';
import { DraftInput, DraftLine } from './DraftLine';

const MOST_SUGGESTIONS = 4;

interface Props {
  person: PersonChoice | null;
  direction: Direction;
  onChange: (person: PersonChoice | null) => void;
  children?: ReactNode;
}

/** A name that matches no one is marked as new, and similar people are offered. */
export function PersonLine({ person, direction, onChange, children }: Props): ReactElement {
  const { t, quote } = useWords();
  const people = useCore((state) => state.people);
  const name = t(`capture.person.${direction}`);
  const unmatched = person && !person.id ? fold(person.name) : '';
  // "Karen Lee" may be the stored "Karen".
  const shorter = unmatched ? [...people.values()].filter((each) => unmatched.startsWith(`${foldedName(each)} `)) : [];
  const similar = unmatched ? [...shorter, ...searchPeople(people.values(), unmatched)] : [];
  const isNew = !!unmatched && !similar.some((each) => foldedName(each) === unmatched);
  const suggestions = similar.slice(0, MOST_SUGGESTIONS);
  return (
    <View>
      <DraftLine glyph={User} name={name} faulty={faultIn({ person }) !== null}>
        <DraftInput
          label={name}
          placeholder={t('capture.nobody')}
          autoCapitalize="words"
          autoCorrect={false}
          multiline
          blurOnSubmit
          value={person?.name ?? ''}
          onChangeText={(typed) => onChange(typed ? { id: null, name: typed.replace(/[\r\n]+/g, ' ') } : null)}
        />
      </DraftLine>
      {!!unmatched && (
        <View style={styles.suggestions}>
          <Chips>
            {isNew && <Tag label={t('capture.newPerson')} hue="accent" />}
            {suggestions.map((each) => (
              <Chip
                key={each.id}
                label={quote(each.name)}
                spokenLabel={each.name}
                glyph={User}
                onPress={() => onChange({ id: each.id, name: each.name })}
              />
            ))}
          </Chips>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
