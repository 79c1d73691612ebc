import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Direction, Source } from '@/domain/records/types';
import type { RingName } from '@/domain/today/rings';
import { AiScreen } from '@/features/ai';
import { AssistantScreen } from '@/features/assistant';
import { BackupScreen } from '@/features/backup';
import { CaptureScreen } from '@/features/capture';
import { FollowUpPersonScreen, FollowUpScreen } from '@/features/follow-up';
import { BotScreen, WebhooksScreen } from '@/features/integrations';
import { ItemScreen } from '@/features/item';
import { HistoryScreen, LedgerScreen } from '@/features/ledger';
import { FolderScreen, NoteScreen, NotesScreen } from '@/features/notes';
import { AlertsScreen } from '@/features/nudges';
import { EditPersonScreen, MergePersonScreen, PeopleScreen, PersonScreen } from '@/features/people';
import { UnlockScreen } from '@/features/pro';
import { RemindersScreen } from '@/features/reminders';
import { ReviewScreen } from '@/features/review';
import { KitGallery, SettingsScreen } from '@/features/settings';
import { SyncScreen } from '@/features/sync';
import { TimeOffScreen } from '@/features/time-off';
import { CatchUpScreen, DayScreen, NudgedScreen, RingScreen, TodayScreen } from '@/features/today';
import { WidgetGallery, WidgetsScreen } from '@/features/widgets';

type TabParams = {
  Today: undefined;
  Ledger: { direction?: Direction } | undefined;
  People: undefined;
  Notes: undefined;
  Settings: undefined;
};

interface StackParams {
  Capture: { text?: string; source?: Source; pendingId?: string; personId?: string } | undefined;

  Item: { id: string };
  History: { search?: string } | undefined;

  Ring: { name: RingName };
  Day: { day: string };
  /** The days whose promises are listed. With neither, it lists the late ones. */
  CatchUp: { from?: string; to?: string } | undefined;
  /** `ids` is a JSON list of item ids. */
  Nudged: { ids?: string } | undefined;

  FollowUp: { id: string };
  /** One message about several of a person's promises. */
  FollowUpPerson: { id: string };
  Person: { id: string };
  EditPerson: { id: string };
  MergePerson: { id: string };

  Folder: { id: string };
  Note: { id: string };

  Alerts: undefined;
  /** Edits a stored period, fills in a feast, or with neither starts a new one. */
  TimeOff: { period?: string; feast?: string } | undefined;
  Widgets: undefined;
  Backup: undefined;
  Sync: undefined;

  Unlock: undefined;
  Review: undefined;
  Assistant: undefined;
  Ai: undefined;
  Bot: undefined;
  Webhooks: undefined;
  Reminders: undefined;
}

/** Only a development build has these. */
type GalleryParams = Record<'KitGallery' | 'WidgetGallery', undefined>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends StackParams, GalleryParams {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}

export type TabName = keyof TabParams;

interface Route {
  /** Its deep link, such as `item/:id`. Other parameters are strings in the query. */
  path: string;
  /** A function, so that a screen's code first runs when it is wanted. */
  screen: () => ComponentType;
  /** Rises from the bottom. */
  form?: boolean;
}

export const TABS: Record<TabName, Route> = {
  Today: { path: 'today', screen: () => TodayScreen },
  Ledger: { path: 'ledger', screen: () => LedgerScreen },
  People: { path: 'people', screen: () => PeopleScreen },
  Notes: { path: 'notes', screen: () => NotesScreen },
  Settings: { path: 'settings', screen: () => SettingsScreen },
};

const gallery = (name: keyof GalleryParams, path: string, view: ComponentType | null): Record<string, Route> =>
  view ? { [name]: { path, screen: () => view } } : {};

/** The screens that open above the tabs. */
export const STACK: Record<keyof StackParams, Route> = {
  Capture: { path: 'capture', screen: () => CaptureScreen, form: true },

  Item: { path: 'item/:id', screen: () => ItemScreen },
  History: { path: 'history', screen: () => HistoryScreen },

  Ring: { path: 'ring/:name', screen: () => RingScreen },
  Day: { path: 'day/:day', screen: () => DayScreen },
  CatchUp: { path: 'catch-up', screen: () => CatchUpScreen },
  Nudged: { path: 'nudged', screen: () => NudgedScreen },

  FollowUp: { path: 'follow-up/:id', screen: () => FollowUpScreen, form: true },
  FollowUpPerson: { path: 'person/:id/follow-up', screen: () => FollowUpPersonScreen, form: true },
  Person: { path: 'person/:id', screen: () => PersonScreen },
  EditPerson: { path: 'person/:id/edit', screen: () => EditPersonScreen, form: true },
  MergePerson: { path: 'person/:id/merge', screen: () => MergePersonScreen, form: true },

  Folder: { path: 'folder/:id', screen: () => FolderScreen },
  Note: { path: 'note/:id', screen: () => NoteScreen },

  Alerts: { path: 'alerts', screen: () => AlertsScreen },
  TimeOff: { path: 'time-off', screen: () => TimeOffScreen, form: true },
  Widgets: { path: 'widgets', screen: () => WidgetsScreen },
  Backup: { path: 'backup', screen: () => BackupScreen },
  Sync: { path: 'sync', screen: () => SyncScreen },

  Unlock: { path: 'unlock', screen: () => UnlockScreen, form: true },
  Review: { path: 'review', screen: () => ReviewScreen },
  Assistant: { path: 'assistant', screen: () => AssistantScreen },
  Ai: { path: 'ai', screen: () => AiScreen },
  Bot: { path: 'bot', screen: () => BotScreen },
  Webhooks: { path: 'webhooks', screen: () => WebhooksScreen },
  Reminders: { path: 'reminders', screen: () => RemindersScreen },

  ...(__DEV__ && gallery('KitGallery', 'kit-gallery', KitGallery)),
  ...(__DEV__ && gallery('WidgetGallery', 'widget-gallery', WidgetGallery)),
};
