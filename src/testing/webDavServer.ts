import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const WEBDAV_LOGIN = { user: 'sam', password: 'كلمة secret' };

/** A real server, rclone's, on a free loopback port with an empty folder. */
export async function startWebDavServer() {
  const folder = mkdtempSync(join(tmpdir(), 'webdav-'));
  const options = ['--addr', '127.0.0.1:0', '--user', WEBDAV_LOGIN.user, '--pass', WEBDAV_LOGIN.password];
  const server = spawn('rclone', ['serve', 'webdav', folder, ...options]);
  const url = await new Promise<string>((resolve, reject) => {
    server.stderr.on('data', (log) => {
      const [started] = /http:\/\/127\.0\.0\.1:\d+\//.exec(String(log)) ?? [];
      if (started) resolve(started);
    });
    server.on('error', reject).on('exit', () => reject(new Error('rclone stopped')));
  });
  function stop() {
    server.kill();
    rmSync(folder, { recursive: true, force: true });
  }
  return { url, stop };
}
