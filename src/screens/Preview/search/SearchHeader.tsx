import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import type { ChatSearch } from './use-chat-search';

export function SearchHeader({ search }: { search: ChatSearch }) {
  return (
    <ScreenHeader backLabel="Close search" onBack={search.close}>
      <SearchField
        autoFocus
        label="Search this chat"
        value={search.query}
        onChangeText={search.changeQuery}
        className="mr-2 flex-1"
      />
    </ScreenHeader>
  );
}
