import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { lateThatMatterMost } from '@/domain/today/dayView';
import type { Item } from '@/domain/records/types';
import { countedTitle } from '@/i18n/wording/punctuation';
import { ItemRow } from '@/features/item';

export function LateSection({ late }: { late: Item[] }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const shown = lateThatMatterMost(late);
  if (!late.length) return null;
  return (
    <>
      <SectionTitle tone="late">{countedTitle(words, t('item.section.late'), late.length)}</SectionTitle>
      <RowGroup>
        {shown.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {shown.length < late.length && (
          <Row
            title={t('today.catchUp.invitation', { total: late.length })}
            hint={t('today.catchUp.hint')}
            glyph={ListChecks}
            tone="accent"
            onPress={() => navigation.navigate('CatchUp')}
          />
        )}
      </RowGroup>
    </>
  );
}
