import { execFileSync } from 'node:child_process';

// [the file that the code is in, the code, the rule that must refuse it]
const REFUSED = [
  ['src/domain/a.ts', "import '@/platform/types';", 'import/no-restricted-paths'],
  ['src/domain/a.ts', "import '../platform/types';", 'import/no-restricted-paths'],
  ['src/ui/a.ts', "import '@/state/Stores';", 'import/no-restricted-paths'],
  ['src/features/week/a.ts', "import '@/storage/keys';", 'import/no-restricted-paths'],
  ['src/features/week/a.ts', "import '../goals/GoalsScreen';", 'import/no-restricted-paths'],
  ['src/state/a.ts', "import 'react';", '@typescript-eslint/no-restricted-imports'],
  ['src/storage/a.ts', "import 'mobx';", '@typescript-eslint/no-restricted-imports'],
  ['src/features/a.ts', "export { Alert } from 'react-native';", '@typescript-eslint/no-restricted-imports'],
  ['src/ui/a.ts', "export { X } from 'lucide-react-native';", '@typescript-eslint/no-restricted-imports'],
  ['src/domain/a.ts', 'Date.now();', 'no-restricted-syntax'],
  ['src/ui/a.ts', '[1].toSorted();', 'no-restricted-properties'],
  ['src/ui/a.ts', 'new Intl.PluralRules();', 'no-restricted-properties'],
  ['src/platform/a.ts', 'crypto.randomUUID();', 'no-restricted-globals'],
  ['src/platform/a.web.ts', "fetch('a');", 'no-restricted-globals'],
  [
    'src/platform/a.ts',
    "export { getExpoPushTokenAsync } from 'expo-notifications';",
    'no-restricted-syntax',
  ],
  ['src/platform/a.ts', "export { verifyPurchaseWithProvider } from 'expo-iap';", 'no-restricted-syntax'],
];

// ESLint loads its config with a real `import()`, so it runs outside Jest, once for all the cases.
const LINT_EACH = `
  const eslint = new (require('eslint').ESLint)();
  const lint = async ([filePath, code]) => (await eslint.lintText(code, { filePath }))[0].messages.map((m) => m.ruleId);
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((rules) => console.log(JSON.stringify(rules)));
`;
const broken = JSON.parse(
  execFileSync(process.execPath, ['-e', LINT_EACH, JSON.stringify(REFUSED)]).toString(),
);

it.each(REFUSED.map((row, index) => [...row, broken[index]]))(
  'in %s, refuses %j',
  (_file, _code, rule, rules) => {
    expect(rules).toContain(rule);
  },
);
