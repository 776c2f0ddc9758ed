// An inline `require` evaluates a module on first use. That keeps the HTML parsers, the charset
// tables and Readability out of launch.

export function loadMetadataParser() {
  return require('./parse-metadata') as typeof import('./parse-metadata');
}

export function loadArticleExtractor() {
  return require('../reader/extract-article') as typeof import('../reader/extract-article');
}
