const BRACKETED_LIST_PATTERN = /^\[\s*(["'‘’“”].*["'‘’“”])?[\s,]*\]$/s;
const QUOTED_NAME_PATTERN =
  /"((?:[^"\\]|\\.)*)"|'((?:[^'\\]|\\.)*)'|[‘’“”](.*?)[‘’“”](?=\s*[,\]])/g;
const ESCAPE_PATTERN = /\\(?:u([\da-f]{4})|(.))/gi;

/** Reads names that are separated by `|` or commas, or that form a JSON or Python list. */
export function parseTagList(text: string): string[] {
  const list = text.trim();
  if (BRACKETED_LIST_PATTERN.test(list)) {
    return [...list.matchAll(QUOTED_NAME_PATTERN)].map((match) =>
      unescapeName(match[1] ?? match[2] ?? match[3] ?? ''),
    );
  }
  // Pocket separates with `|` because its tags may contain commas.
  return list.split(list.includes('|') ? '|' : ',');
}

/** Uses a JSON list only for names that commas could not separate. */
export function formatTagList(names: string[]): string {
  return names.some((name) => /^\[|[,|]/.test(name)) ? JSON.stringify(names) : names.join(',');
}

function unescapeName(name: string): string {
  return name.replace(ESCAPE_PATTERN, (_escape, hex: string | undefined, character: string) =>
    hex ? String.fromCharCode(parseInt(hex, 16)) : character,
  );
}
