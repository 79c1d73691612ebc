// Jest's globals, for a VM that Jest cannot drive. It prints one JSON line for each test.
import { expect } from 'expect';
import fc from 'fast-check';
import { ZONES } from '../clock';

const HOME = ZONES[0];

const tests = [];
let scope = { names: [], hooks: [] };

function describe(name, define) {
  const outer = scope;
  scope = { names: [...outer.names, name], hooks: [...outer.hooks] };
  define();
  scope = outer;
}

const test = (name, body) => void tests.push({ name: [...scope.names, name].join(' › '), scope, body });

for (const declare of [describe, test]) {
  declare.each = (rows) => (name, body) =>
    rows.forEach((row, index) =>
      declare(`${name} [${index}]`, () => body(...(rows.every(Array.isArray) ? row : [row]))),
    );
}

// A test that reads the clock before it moves has begun in the home zone.
const readOffset = Date.prototype.getTimezoneOffset;
let current;
// eslint-disable-next-line no-extend-native
Date.prototype.getTimezoneOffset = function () {
  if (current) current.readTheClock = true;
  return readOffset.call(this);
};

/** Inside a property this passes over the one case, and anywhere else it ends the test. */
function setTimeZone(zone) {
  if (!current.asked.length && current.readTheClock) current.asked.push(HOME);
  current.asked.push(zone);
  fc.pre(zone === current.zone);
}

Object.assign(globalThis, {
  describe,
  test,
  expect,
  setTimeZone,
  beforeEach: (hook) => scope.hooks.push(hook),
});

export const loadTests = (files: Record<string, () => void>) =>
  Object.entries(files).forEach(([file, load]) => describe(file, load));

/** Runs the tests with these numbers, or else all. One that moves to another zone reports it, and is run there. */
export async function runTests(zone: string, numbers?: number[]) {
  for (const number of numbers ?? tests.keys()) {
    const { name, scope, body } = tests[number];
    current = { zone, asked: [] };
    let outcome = 'passed';
    try {
      for (const hook of scope.hooks) await hook();
      await body();
    } catch (error) {
      outcome =
        error instanceof fc.PreconditionFailure
          ? 'elsewhere'
          : [error, error.cause].map((each) => each?.stack?.slice(0, 800)).join('\n');
    }
    console.log(JSON.stringify({ number, name, outcome, zones: [...new Set(current.asked)] }));
  }
}
