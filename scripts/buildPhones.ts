/** Exports the iOS and Android release bundles as Hermes bytecode, and checks what they hold. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { run } from './commands';

const FOLDER = '.cache/phones';

/** Bytecode keeps its strings as text, so one string tells whether a module is in the bundle. */
const CONTENTS = [
  { what: "the store's purchases", source: 'listing.ts', text: 'pro_yearly', isWanted: true },
  {
    what: 'a way to grant PRO without paying',
    source: 'localPurchases.ts',
    text: 'local-pro-grant',
    isWanted: false,
  },
];

for (const { source, text } of CONTENTS) {
  const code = readFileSync(`src/platform/purchases/${source}`, 'utf8');
  if (!code.includes(`'${text}'`))
    throw new Error(`${source} no longer has '${text}': choose another string.`);
}

// Hermes ships its Linux compiler for x64 only. Elsewhere the bundles are checked as JavaScript.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler) console.log('Hermes has no compiler for this processor: exporting without bytecode.');
run(
  `npx expo export -p ios -p android --output-dir ${FOLDER} --max-workers 2 ${hasCompiler ? '' : '--no-bytecode'}`,
);

for (const platform of ['ios', 'android']) {
  const folder = path.join(FOLDER, '_expo/static/js', platform);
  const bundle = Buffer.concat(readdirSync(folder).map((file) => readFileSync(path.join(folder, file))));
  for (const { what, text, isWanted } of CONTENTS) {
    const isThere = bundle.includes(text);
    console.log(
      `${isThere === isWanted ? 'passed' : 'FAILED'}  ${platform} ${isThere ? 'holds' : 'does not hold'} ${what}`,
    );
    if (isThere !== isWanted) process.exitCode = 1;
  }
}
