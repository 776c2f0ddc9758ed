// An inline `require` evaluates a module on first use. That keeps the HTML, CSV, JSON and zip
// parsers and the charset tables out of launch.

export function loadImporter() {
  return require('./import/import-source') as typeof import('./import/import-source');
}

export function loadExporter() {
  return require('./export/write-export-file') as typeof import('./export/write-export-file');
}
