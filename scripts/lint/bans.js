/** What the app's code may not use, although Node and browsers would let it pass every test. */

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
const NO_NETWORK = 'The app makes no network request and has no push token.';
const NO_CLOCK = 'The domain is pure: take the time, ids and chance as arguments.';

const PUSH_CALLS = [
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'addPushTokenListener',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
  'unsubscribeFromTopicAsync',
];
const HOSTED_VERIFICATION = ['verifyPurchase', 'verifyPurchaseWithProvider', 'validateReceipt', 'kitApi'];
const TRANSFERS = ['sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const MISSING_INTL = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'DurationFormat',
];

const globals = [
  ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
  { name: 'Temporal', message: NOT_IN_HERMES },
];
const browserOnlyGlobals = ['crypto', 'document', 'localStorage', 'indexedDB', 'DOMParser'].map((name) => ({
  name,
  message: 'Phones lack this: use it in a .web.ts twin.',
}));

const properties = [
  { property: 'toSorted', message: `${NOT_IN_HERMES} Use remeda's sortBy.` },
  { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
  ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message: NOT_IN_HERMES })),
  ...['window', 'globalThis', 'global', 'self'].flatMap((object) =>
    NETWORK_GLOBALS.map((property) => ({ object, property, message: NO_NETWORK })),
  ),
];

const syntax = [
  {
    selector: `Identifier[name=/^(${[...PUSH_CALLS, ...HOSTED_VERIFICATION, ...TRANSFERS].join('|')})$/]`,
    message: NO_NETWORK,
  },
  {
    selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value="utf-8"])',
    message: 'On phones TextDecoder reads only UTF-8.',
  },
];
const clock = [
  'CallExpression[callee.object.name=/^(Date|performance)$/][callee.property.name="now"]',
  'CallExpression[callee.object.name="Math"][callee.property.name="random"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
].map((selector) => ({ selector, message: NO_CLOCK }));

const everywhere = [
  { regex: '^expo/fetch$', message: NO_NETWORK },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The barrel adds 2 MB: import lucide-react-native/icons/<name>.',
  },
];
const rawControls = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput', 'Button', 'Alert', 'Modal'],
  allowTypeImports: true,
  message: 'Use the control from @/ui.',
};
const react = { regex: '^(react|mobx-react|@react-navigation|expo)', message: 'This layer knows no React.' };
const mobx = { regex: '^mobx$', message: 'This layer knows no MobX.' };

const banImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...everywhere, ...patterns] }],
});

module.exports = [
  {
    rules: {
      ...banImports(rawControls),
      'no-restricted-globals': ['error', ...globals, ...browserOnlyGlobals],
      'no-restricted-properties': ['error', ...properties],
      'no-restricted-syntax': ['error', ...syntax],
    },
  },
  { files: ['**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': ['error', ...globals] } },
  { files: ['src/ui/**'], rules: banImports() },
  { files: ['src/state/**'], rules: banImports(react) },
  { files: ['src/{storage,formats,domain}/**'], rules: banImports(react, mobx) },
  { files: ['src/domain/**'], rules: { 'no-restricted-syntax': ['error', ...syntax, ...clock] } },
];
