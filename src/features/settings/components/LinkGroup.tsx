import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement, ReactNode } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';

const GROUPS = {
  onTrack: [
    { route: 'Alerts', title: 'nudges.settings.title', glyph: Bell },
    { route: 'Widgets', title: 'widgets.settings.title', glyph: LayoutGrid },
    { route: 'Review', title: 'review.title', glyph: CalendarCheck },
    { route: 'Assistant', title: 'assistant.title', glyph: MessageCircle },
  ],
  data: [{ route: 'Backup', title: 'backup.title', glyph: Archive }],
  connections: [
    { route: 'Ai', title: 'ai.title', glyph: Sparkles },
    { route: 'Bot', title: 'integrations.bot.title', glyph: Send },
    { route: 'Webhooks', title: 'integrations.webhooks.title', glyph: Webhook },
    { route: 'Reminders', title: 'reminders.title', glyph: ListChecks },
  ],
} as const;

export function LinkGroup({ name, children }: { name: keyof typeof GROUPS; children?: ReactNode }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t(`settings.${name}`)}</SectionTitle>
      <RowGroup>
        {GROUPS[name].map(({ route, title, glyph }) => (
          <Row key={route} title={t(title)} glyph={glyph} onPress={() => navigation.navigate(route)} />
        ))}
        {children}
      </RowGroup>
    </>
  );
}
