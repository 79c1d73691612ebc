import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Notebook from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { IconTile } from '@/components/core/IconTile';
import { RoundButton } from '@/components/core/RoundButton';
import { Row } from '@/components/lists/Row';
import { dayOf } from '@/domain/time/days';
import { useCore } from '@/hooks/useCore';
import { isOtherYear } from '@/i18n/wording/dates';
import { separator } from '@/i18n/wording/punctuation';
import type { Words } from '@/i18n/words';
import type { Entry } from '../entries';

const LOOKS = {
  folder: { glyph: Folder, hue: 'warning' },
  notebook: { glyph: Notebook, hue: 'accent' },
  pdf: { glyph: FileText, hue: 'iOwe' },
} as const;

function detailsOf({ t, date }: Words, entry: Entry, today: string): string[] {
  if (entry.kind === 'folder') {
    const count = entry.branch.branches.length + entry.branch.notes.length;
    return [t('notes.kinds.folder'), count ? t('notes.entries', { count }) : t('notes.emptyFolder')];
  }
  const { kind, pageCount, updatedAt } = entry.note;
  const day = dayOf(updatedAt);
  return [
    t(`notes.kinds.${kind}`),
    t('notes.pages', { count: pageCount }),
    date(day, { year: isOtherYear(day, today) }),
  ];
}

interface Props {
  entry: Entry;
  onOpen: (entry: Entry) => void;
  onMore: (entry: Entry) => void;
}

export function EntryRow({ entry, onOpen, onMore }: Props): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  return (
    <Row
      title={entry.name}
      typed
      hint={detailsOf(words, entry, today).join(separator(words))}
      leading={<IconTile {...LOOKS[entry.kind === 'folder' ? 'folder' : entry.note.kind]} />}
      onPress={() => onOpen(entry)}
      slimTrailing
      trailing={
        <RoundButton
          bare
          glyph={Ellipsis}
          label={words.t('notes.more', { name: words.quote(entry.name) })}
          onPress={() => onMore(entry)}
        />
      }
    />
  );
}
