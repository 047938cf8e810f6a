import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { IconButton } from '../../../components/IconButton';
import { formatCount, formatNumber } from '../../../core/format/quantities';
import type { ChatSearch } from './use-chat-search';

function describeSearch({ isSearching, result }: ChatSearch): { title: string; advice?: string } {
  const { foldedQuery, matchIndexes, position } = result;
  if (isSearching) return { title: 'Searching…' };
  if (foldedQuery === '') return { title: 'Search the whole chat', advice: 'Messages, polls and file names' };
  if (matchIndexes.length === 0) return { title: 'No matches', advice: 'Check the spelling, or try a shorter word.' };
  return { title: `${formatNumber(position + 1)} of ${formatCount(matchIndexes.length, 'match', 'matches')}` };
}

export function SearchBar({ search, onShowResults }: { search: ChatSearch; onShowResults(): void }) {
  const { matchIndexes, position } = search.result;
  const hasMatches = matchIndexes.length > 0;
  const { title, advice } = describeSearch(search);

  return (
    <BottomBar>
      <View className="-mx-3 min-h-[52px] flex-row items-center gap-1">
        {hasMatches && <IconButton icon="list" label="Show all matches" color="accent" onPress={onShowResults} />}
        <View role="status" aria-live="polite" className={`flex-1 ${hasMatches ? '' : 'items-center'}`}>
          <AppText variant="bodyStrong">{title}</AppText>
          {advice !== undefined && (
            <AppText variant="caption" tone="textMuted" className="text-center">
              {advice}
            </AppText>
          )}
        </View>
        {hasMatches && (
          <>
            <IconButton icon="chevron-up" label="Previous match" onPress={() => search.selectMatch(position - 1)} />
            <IconButton icon="chevron-down" label="Next match" onPress={() => search.selectMatch(position + 1)} />
          </>
        )}
      </View>
    </BottomBar>
  );
}
