import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INBOX_FILE_ENDING, INBOX_FOLDER, type InboxAction } from '@/domain/widgets/inboxFormat';
import { inActionOrder } from '@/domain/widgets/outcomes';
import { SNAPSHOT_FILE } from '@/domain/widgets/snapshotFormat';
import { parseInboxFile } from '@/services/widgets/inbox';
import { projectFiles } from '../sources';
import type { Story } from './stories';

export const COUNTS = [0, 1, 2, 3, 10, 11, 99, 100, 101, 102, 103, 111, 200, 1203];

export interface Played {
  /** One for each step: Siri's reply, the changes to the alerts, or null. */
  replies: (string | { cancel: string[]; schedule: string[] } | null)[];
  seen?: unknown;
  turningPoints?: number[];
  counts?: string[];
  /** What the app reads in the folder afterwards. */
  actions: InboxAction[];
  snapshotJson: string;
}

const scratch = mkdtempSync(join(tmpdir(), 'promises-swift-'));
const program = join(scratch, 'play');
process.on('exit', () => rmSync(scratch, { recursive: true }));

function swiftc(...args: string[]): void {
  try {
    execFileSync(process.env.SWIFTC ?? 'swiftc', args, { stdio: 'inherit' });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    console.error('No Swift compiler was found. Put swiftc on PATH, or name it in SWIFTC.');
    process.exit(1);
  }
}

const needsOnlyFoundation = (file: string): boolean =>
  !/^(\w+ )?import (?!Foundation$)/m.test(readFileSync(file, 'utf8'));

/** Parses every Swift file, and compiles those that need no Apple SDK. */
export function compile(): void {
  swiftc('-frontend', '-parse', ...projectFiles('targets/*.swift', 'modules/*.swift'));
  const portable = projectFiles('targets/*.swift').filter(needsOnlyFoundation);
  swiftc('-swift-version', '5', '-warnings-as-errors', join(__dirname, 'main.swift'), ...portable, '-o', program);
}

/** None of these may change what Swift shows. */
function strayFiles({ snapshot }: Story): Record<string, string> {
  const done = {
    version: 1,
    id: 'stray',
    at: 0,
    kind: 'done',
    itemId: Object.keys(snapshot.items)[0],
    origin: 'widget',
  };
  return {
    'cut-short.json': JSON.stringify(done).slice(0, -9),
    'empty.json': '',
    'newer.json': JSON.stringify({ ...done, version: 2 }),
    'unfinished.tmp': JSON.stringify(done),
  };
}

function prepare(story: Story): string {
  const folder = mkdtempSync(join(scratch, 'group-'));
  writeFileSync(join(folder, 'given'), JSON.stringify(story.snapshot));
  // With an even number of steps, Swift has to create the inbox itself.
  if (story.steps.length % 2 || !story.steps.length) {
    mkdirSync(join(folder, INBOX_FOLDER));
    for (const [name, text] of Object.entries(strayFiles(story))) writeFileSync(join(folder, INBOX_FOLDER, name), text);
  }
  return folder;
}

function actionsIn(folder: string): InboxAction[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.startsWith(INBOX_FOLDER) && file.endsWith(INBOX_FILE_ENDING),
  );
  return inActionOrder(files.flatMap((file) => parseInboxFile(readFileSync(join(folder, file), 'utf8')) ?? []));
}

/** Runs the compiled Swift on each story, in the current time zone. */
export function play(stories: Story[]): (Story & Played)[] {
  const prepared = stories.map((story) => ({ story, folder: prepare(story) }));
  const input = prepared.map(({ story: { steps, moments }, folder }) => ({ folder, steps, moments, counts: COUNTS }));
  const output = execFileSync(program, {
    input: JSON.stringify(input),
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    timeout: 120_000,
  });
  const results = JSON.parse(output) as Played[];
  return prepared.map(({ story, folder }, index) => ({
    ...story,
    ...(results[index] as Played),
    actions: actionsIn(folder),
    snapshotJson: readFileSync(join(folder, SNAPSHOT_FILE), 'utf8'),
  }));
}
