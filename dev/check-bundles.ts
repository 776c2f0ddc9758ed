import { readBundledSources } from './bundled-sources';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|benchmarks)\/|node_modules\/(@sqlite\.org|react-native-web)\//;

const sources = readBundledSources();
// Proves that the paths have the form that the pattern expects.
if (!sources.includes('adapters/notifier.ts')) {
  throw new Error(`Expected adapters/notifier.ts among the sources, got ${sources.at(-1)}`);
}
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
if (developmentSources.length > 0) {
  throw new Error(`The phone bundles contain development code: ${developmentSources.join(', ')}`);
}
console.log('The Android and iOS bundles contain no development code.');
