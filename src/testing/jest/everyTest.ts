import { format } from 'node:util';

import fc from 'fast-check';

// The same cases on every run. SEED=123 tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });

// React Native reports many mistakes only to the console. A test that expects one spies on `console.error`.
const consoleErrors: string[] = [];
console.error = (...parts) => void consoleErrors.push(format(...parts));

afterEach(() => {
  const errors = consoleErrors.splice(0);
  if (errors.length > 0) throw new Error(`console.error was called:\n\n${errors.join('\n\n')}`);
});
