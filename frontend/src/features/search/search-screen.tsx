import { useState } from 'react';

import { Screen, StackHeader } from '@/components/ui';
import { useBoard } from '@/features/board';

import { CatalogBrowser } from './catalog-browser';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

export function SearchScreen() {
  const [text, setText] = useState('');
  const board = useBoard().data;
  const trimmedText = text.trim();

  const header = (
    <>
      <StackHeader
        isModal
        title="Add market"
        subtitle={board && `${board.entries.length} of ${board.boardLimit} pinned`}
      />
      <SearchField value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {trimmedText === '' ? (
        <CatalogBrowser />
      ) : (
        <SearchResults text={trimmedText} onBrowse={() => setText('')} />
      )}
    </Screen>
  );
}
