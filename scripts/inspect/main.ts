// Runs the app's own services without a screen. docs/formats.md describes the commands.
import { messageOf } from './errors';

const USAGE =
  'usage: inspect parse | inspect day BACKUP.json --now TIME [--now TIME …] [--busy FILE] [--ring off] | inspect story STORY.json';

const COMMANDS: Record<string, () => Promise<{ run: (args: string[]) => Promise<void> }>> = {
  parse: () => import('./parse'),
  day: () => import('./day'),
  story: () => import('./story/play'),
};

async function main([name = '', ...args]: string[]): Promise<void> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Error(USAGE);
  await (await command()).run(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
});
