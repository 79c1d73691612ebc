// A bare VM has none of these.
globalThis.self ??= globalThis;
globalThis.console ??= { log: globalThis.print };
globalThis.process ??= { env: {} };
