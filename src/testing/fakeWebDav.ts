interface Request {
  method: string;
  /** Within the sync folder. */
  path: string;
  authorization?: string;
  body?: string;
}

/** A WebDAV server in memory, with the faults of real ones as settings. `npm run test:webdav` uses a real one. */
export function createFakeWebDav() {
  const folders = new Set(['']);
  const parentOf = (path: string) => path.replace(/[^/]*\/?$/, '');
  const server = {
    files: new Map<string, string>(),
    password: 'secret',
    mostListed: Infinity,
    mostBytes: Infinity,
    /** Once it is used up, nothing answers. */
    requestsLeft: Infinity,
    log: [] as { method: string; path: string; bytes: number }[],

    answer(request: Request): { status: number; text: string } | null {
      if (server.requestsLeft-- <= 0) return null;
      const [status, text = ''] = reply(request);
      server.log.push({ ...request, bytes: text.length + (request.body?.length ?? 0) });
      return { status, text };
    },
  };

  function reply({ method, path, authorization, body = '' }: Request): [number, string?] {
    if (authorization !== `Basic ${btoa(`sam:${server.password}`)}`) return [401];
    if (body.length > server.mostBytes) return [413];
    if (method === 'MKCOL') return folders.has(path) ? [405] : (folders.add(path), [201]);
    if (method === 'PUT') return folders.has(parentOf(path)) ? (server.files.set(path, body), [201]) : [409];
    if (method === 'DELETE') return [server.files.delete(path) ? 204 : 404];
    if (method === 'GET') return server.files.has(path) ? [200, server.files.get(path)] : [404];
    if (!folders.has(path)) return [404];
    const inside = [...server.files.keys(), ...folders].filter((each) => each && parentOf(each) === path);
    const entries = inside.slice(0, server.mostListed).map((each) => `<response><href>/p/${each}</href></response>`);
    return [207, `<multistatus xmlns="DAV:">${entries.join('')}</multistatus>`];
  }
  return server;
}
