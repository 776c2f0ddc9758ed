import type { MarkedText, TextMark } from '@/types/article';
import { sanitizeText } from '@/utils/text';

/** A mark whose range is not known yet. One object stands for one element. */
export type MarkStyle = { type: 'bold' | 'italic' | 'code' } | { type: 'link'; url: string };

/** Joins the text nodes of one block, and collapses whitespace as a browser does. */
export function createMarkedTextBuilder() {
  const marks = new Map<MarkStyle, TextMark>();
  let text = '';
  let endsWithWhitespace = true;

  function appendText(source: string, styles: MarkStyle[]): void {
    const collapsedText = sanitizeText(source).replace(/[ \t\r\n\f]+/g, ' ');
    const addedText = endsWithWhitespace ? collapsedText.trimStart() : collapsedText;
    if (addedText === '') return;
    const end = text.length + addedText.length;
    for (const style of styles) {
      marks.set(style, { ...style, start: marks.get(style)?.start ?? text.length, end });
    }
    text += addedText;
    endsWithWhitespace = addedText.endsWith(' ');
  }

  function appendLineBreak(): void {
    if (text === '') return;
    text += '\n';
    endsWithWhitespace = true;
  }

  /** Returns the text so far, or null if there is none, and starts anew. */
  function takeText(): MarkedText | null {
    if (text === '') return null;
    const trimmedText = text.trimEnd();
    const trimmedMarks = [...marks.values()]
      .map((mark) => ({ ...mark, end: Math.min(mark.end, trimmedText.length) }))
      .filter((mark) => mark.start < mark.end);
    marks.clear();
    text = '';
    endsWithWhitespace = true;
    return { text: trimmedText, ...(trimmedMarks.length > 0 && { marks: trimmedMarks }) };
  }

  return { appendText, appendLineBreak, takeText, getLength: () => text.length };
}
