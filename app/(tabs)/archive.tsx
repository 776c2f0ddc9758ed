import { useMemo, useState } from 'react';

import { ArchiveHeader } from '@/components/archive/ArchiveHeader';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { SearchResults } from '@/components/search/SearchResults';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { useSearchText } from '@/hooks/use-search';
import type { SearchQuery } from '@/types/search';

export default function ArchiveRoute() {
  const [input, setInput] = useState('');
  const text = useSearchText(input);
  const query = useMemo<SearchQuery>(() => ({ text, status: 'archived' }), [text]);
  return (
    <>
      <ArchiveHeader input={input} onInputChange={setInput} />
      {text === '' ? <ArchiveList /> : <SearchResults query={query} isCompact />}
      <SelectionBar list="archive" />
    </>
  );
}
