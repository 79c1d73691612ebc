import type { Route } from '@/components/layout/routes';
import { aiRoutes } from '@/features/ai';
import { assistantRoutes } from '@/features/assistant';
import { backupRoutes } from '@/features/backup';
import { captureRoutes } from '@/features/capture';
import { followUpRoutes } from '@/features/follow-up';
import { integrationRoutes } from '@/features/integrations';
import { itemRoutes } from '@/features/item';
import { ledgerRoutes } from '@/features/ledger';
import { noteRoutes } from '@/features/notes';
import { nudgeRoutes } from '@/features/nudges';
import { peopleRoutes } from '@/features/people';
import { proRoutes } from '@/features/pro';
import { reminderRoutes } from '@/features/reminders';
import { reviewRoutes } from '@/features/review';
import { settingsRoutes } from '@/features/settings';
import { syncRoutes } from '@/features/sync';
import { todayRoutes } from '@/features/today';
import { widgetRoutes } from '@/features/widgets';

export const STACK_ROUTES: Route[] = [
  aiRoutes,
  assistantRoutes,
  backupRoutes,
  captureRoutes,
  followUpRoutes,
  integrationRoutes,
  itemRoutes,
  ledgerRoutes,
  noteRoutes,
  nudgeRoutes,
  peopleRoutes,
  proRoutes,
  reminderRoutes,
  reviewRoutes,
  settingsRoutes,
  syncRoutes,
  todayRoutes,
  widgetRoutes,
].flat();
