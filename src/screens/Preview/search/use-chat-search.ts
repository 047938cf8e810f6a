import { useCallback, useEffect, useState } from 'react';

import type { Message } from '../../../core/chat/model';
import { searchMessages } from '../../../core/chat/search';
import { foldQuery } from '../../../core/chat/search-folding';
import { getErrorCode } from '../../../core/errors/app-error';
import type { ScrollTarget } from '../list/use-message-window';
import { getMatchViewPosition } from './match-position';

export interface SearchResult {
  foldedQuery: string;
  /** Message indexes. */
  matchIndexes: number[];
  /** The index of the active match in `matchIndexes`. */
  position: number;
}

const DEBOUNCE_MS = 200;
const NO_RESULT: SearchResult = { foldedQuery: '', matchIndexes: [], position: 0 };

export type ChatSearch = ReturnType<typeof useChatSearch>;

export function useChatSearch(messages: readonly Message[], scrollTo: (target: ScrollTarget) => void) {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [result, setResult] = useState(NO_RESULT);
  const foldedQuery = foldQuery(query);

  const showResult = useCallback(
    (nextResult: SearchResult) => {
      setResult(nextResult);
      const message = messages[nextResult.matchIndexes[nextResult.position] ?? -1];
      if (!message) return;
      scrollTo({ messageIndex: message.index, viewPosition: getMatchViewPosition(message, nextResult.foldedQuery) });
    },
    [messages, scrollTo],
  );

  useEffect(() => {
    if (foldedQuery === '') return undefined;
    const controller = new AbortController();
    const timeout = setTimeout(async () => {
      try {
        const matchIndexes = await searchMessages(messages, foldedQuery, controller.signal);
        showResult({ foldedQuery, matchIndexes, position: 0 });
      } catch (error) {
        if (getErrorCode(error) !== 'cancelled') throw error;
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [messages, foldedQuery, showResult]);

  const close = useCallback(() => {
    setIsOpen(false);
    setQuery('');
    setResult(NO_RESULT);
  }, []);

  /** The previous result stays on screen while the next one is pending. */
  function changeQuery(text: string) {
    setQuery(text);
    if (foldQuery(text) === '') setResult(NO_RESULT);
  }

  /** `position` wraps around at both ends. */
  function selectMatch(position: number) {
    const matchCount = result.matchIndexes.length;
    if (matchCount > 0) showResult({ ...result, position: (position + matchCount) % matchCount });
  }

  const isSearching = foldedQuery !== result.foldedQuery;
  return { isOpen, query, result, isSearching, changeQuery, selectMatch, open: () => setIsOpen(true), close };
}
