import {
  ASYMMETRIC_MATCHERS_OBJECT,
  GLOBAL_EXPECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
} from "@vitest/expect";
import * as chai from "chai";
import fc from "fast-check";

// What the packages' tests use of Vitest, whose runner needs Node. The matchers are its own.

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);
export const expect = Object.assign(chai.expect, globalThis[ASYMMETRIC_MATCHERS_OBJECT]);
globalThis[GLOBAL_EXPECT] = expect;

// Hermes only interprets, so a property gets the first of its cases. Node runs them all.
fc.configureGlobal({ interruptAfterTimeLimit: 1000 });

const tests = [];

const withEach = (declare) =>
  Object.assign(declare, {
    each: (rows) => (name, run) => {
      for (const [index, row] of rows.entries()) {
        declare(`${name} (row ${index + 1})`, () => (Array.isArray(row) ? run(...row) : run(row)));
      }
    },
  });

export const test = withEach((name, run) => tests.push({ name, run }));
export const describe = withEach((_name, declareTests) => declareTests());

// These only move the phone's zone, which run.mjs sets for the whole VM.
export const vi = { stubEnv() {}, unstubAllEnvs() {} };
export const afterEach = () => {};

export async function runTests() {
  let failed = 0;
  for (const { name, run } of tests) {
    try {
      await run();
    } catch (error) {
      failed++;
      print(`FAILED ${name}\n${error.message}\n${error.cause?.message ?? ""}`);
    }
  }
  print(`${tests.length - failed} passed, ${failed} failed`);
}
