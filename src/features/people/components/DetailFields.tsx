import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Chip, Chips } from '@/components/core/Chip';
import { Field } from '@/components/forms/Field';
import type { PersonList } from '@/domain/people/contactDetails';
import { LIMITS } from '@/domain/records/limits';
import type { PersonForm } from '../hooks/usePersonForm';

const KEYBOARDS: Record<PersonList, TextInputProps> = {
  names: { autoCapitalize: 'words' },
  phones: { inputMode: 'tel' },
  emails: { inputMode: 'email', autoCapitalize: 'none' },
};

/** A person's names, phones or emails: the one in use, and then the others. */
export function DetailFields({ list, form }: { list: PersonList; form: PersonForm }): ReactElement {
  const { t } = useWords();
  const texts = form.fields[list];
  const change = (changed: readonly string[]): void => form.change({ [list]: changed });
  const hintAt = (at: number): string | undefined => {
    if (at > 0) return at === texts.length - 1 ? t(`people.fields.${list}.otherHint`) : undefined;
    return list === 'phones' ? t('people.phoneHint') : undefined;
  };
  return (
    <Card>
      {texts.map((text, at) => {
        const fault = form.faults.find((each) => each.list === list && each.at === at)?.fault;
        return (
          <Field
            key={at}
            {...KEYBOARDS[list]}
            label={at ? t(`people.fields.${list}.other`, { place: at + 1 }) : t(`people.fields.${list}.first`)}
            value={text}
            hint={hintAt(at)}
            error={fault && t(`people.faults.${fault}`, { most: LIMITS.nameLength })}
            autoCorrect={false}
            onChangeText={(typed) => change(texts.map((each, index) => (index === at ? typed : each)))}
          />
        );
      })}
      {texts.every((text) => text.trim()) && (
        <Chips>
          <Chip
            label={t(`people.fields.${list}.add`)}
            glyph={Plus}
            hue="accent"
            onPress={() => change([...texts, ''])}
          />
        </Chips>
      )}
    </Card>
  );
}
