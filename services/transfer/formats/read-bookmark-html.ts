import { Parser } from 'htmlparser2';

import type { SourceLink } from '@/types/transfer';
import { UserError } from '@/utils/user-error';

import type { ReportProgress } from '../progress';
import { streamText, type TextSource, TRUNCATED_MESSAGE } from './byte-source';
import { type Folder, getFolderFields, isArchivedStatus, isStatusName } from './folders';
import { buildSourceLink } from './source-link';
import { parseTagList } from './tag-list';

type Attributes = Record<string, string | undefined>;

const LIST_TAGS = ['dl', 'ul', 'ol'];

/** Reads the Netscape format that browsers write, and Pocket's lists under status headings. */
export async function readBookmarkHtml(
  source: TextSource,
  reportProgress: ReportProgress,
): Promise<SourceLink[]> {
  const collector = createLinkCollector();
  const parser = new Parser(collector.handlers);
  await streamText(source, reportProgress, (text) => parser.write(text));
  // Checked before the end, at which the parser closes whatever is open.
  if (collector.isInsideList()) throw new UserError(TRUNCATED_MESSAGE);
  parser.end();
  return collector.links;
}

/** The format leaves `<DT>`, `<DD>` and `<p>` unclosed, so this goes by the order of the tags. */
function createLinkCollector() {
  const links: SourceLink[] = [];
  /** One entry for each open list, null if the list is not a folder's. */
  const openLists: (Folder | null)[] = [];
  let heading = '';
  let isEntryStart = false;
  let isInsideNote = false;
  // The latest entry is a folder, which the next list belongs to, or a link, which a note does.
  let lastFolder: Folder | null = null;
  let lastLink: SourceLink | null = null;
  let appendText: ((text: string) => void) | null = null;

  function startHeading(): void {
    heading = '';
    appendText = (text) => (heading += text);
  }

  function startFolder(attributes: Attributes): void {
    const folder: Folder = { name: '', kind: getFolderKind(attributes) };
    lastFolder = folder;
    appendText = (text) => (folder.name += text);
  }

  function startLink(attributes: Attributes): void {
    const folder = getFolderFields(openLists.filter((list) => list !== null));
    const link = buildSourceLink(attributes.href ?? '', {
      bucketName: folder.bucketName,
      isArchived: folder.isArchived || isArchivedStatus(heading) || attributes.archived === 'true',
      tagNames: parseTagList(attributes.tags ?? ''),
      dateText: attributes.add_date ?? attributes.time_added ?? '',
    });
    links.push(link);
    lastLink = link;
    isEntryStart = false;
    appendText = (text) => (link.title += text);
  }

  function startNote(): void {
    const link = lastLink;
    isInsideNote = true;
    appendText = link && ((text) => (link.note += text));
  }

  function resetEntry(): void {
    isEntryStart = false;
    isInsideNote = false;
    lastFolder = null;
    lastLink = null;
    appendText = null;
  }

  function handleOpenTag(name: string, attributes: Attributes): void {
    if (LIST_TAGS.includes(name)) openLists.push(lastFolder);
    if (name === 'dl' || name === 'dt') resetEntry();
    if (name === 'br') appendText?.('\n');
    // Links and headings inside a note are part of its text.
    if (isInsideNote) return;

    if (name === 'dt' || (name === 'li' && isStatusName(heading))) isEntryStart = true;
    else if (name === 'a' && (isEntryStart || 'time_added' in attributes)) startLink(attributes);
    else if (name === 'h1') startHeading();
    else if (name === 'h3') startFolder(attributes);
    else if (name === 'dd') startNote();
  }

  function handleCloseTag(name: string): void {
    if (LIST_TAGS.includes(name)) openLists.pop();
    if (name === 'dl') resetEntry();
    if (['a', 'h1', 'h3'].includes(name) && !isInsideNote) appendText = null;
  }

  return {
    links,
    isInsideList: () => openLists.length > 0,
    handlers: {
      onopentag: handleOpenTag,
      onclosetag: handleCloseTag,
      ontext: (text: string) => appendText?.(text),
    },
  };
}

function getFolderKind(attributes: Attributes): Folder['kind'] {
  if (attributes.bucket === 'true') return 'bucket';
  const isRoot = attributes.personal_toolbar_folder ?? attributes.unfiled_bookmarks_folder;
  return isRoot === 'true' ? 'root' : undefined;
}
