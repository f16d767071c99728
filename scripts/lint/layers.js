/** An import points only down the list of layers, and never in a circle. See docs/architecture.md. */
const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE = path.join(__dirname, '../../src');

/** What each folder of src/ may import, besides itself. */
const MAY_IMPORT = {
  shell: ['features', 'ui', 'state', 'storage', 'formats', 'platform', 'domain'],
  features: ['ui', 'state', 'formats', 'platform', 'domain'],
  ui: ['platform', 'domain'],
  state: ['storage', 'formats', 'platform', 'domain'],
  storage: ['platform', 'domain'],
  formats: ['storage', 'platform', 'domain'],
  platform: ['domain'],
  domain: [],
};

const layerZones = Object.entries(MAY_IMPORT).map(([layer, below]) => ({
  target: layer,
  from: '.',
  except: [layer, ...below],
  message: `${layer}/ may import only ${[layer, ...below].join(', ')}.`,
}));

const featuresFolder = path.join(SOURCE, 'features');
const features = (existsSync(featuresFolder) ? readdirSync(featuresFolder, { withFileTypes: true }) : [])
  .filter((entry) => entry.isDirectory())
  .map((entry) => `features/${entry.name}`);

const featureZones = features.flatMap((feature) =>
  features
    .filter((sibling) => sibling !== feature)
    .map((sibling) => ({
      target: feature,
      from: sibling,
      except: ['index.ts', 'index.tsx'],
      message: `Import another feature through ${sibling}/index.ts.`,
    })),
);

module.exports = [
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: SOURCE, zones: [...layerZones, ...featureZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
    },
  },
];
