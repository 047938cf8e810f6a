import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FileActionPrompt } from '../../components/FileActionPrompt';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { AdBanner } from './AdBanner';
import { EmptyLibrary } from './EmptyLibrary';
import { FileList } from './FileList';
import { FormatChips } from './FormatChips';
import { NoFiles, NoMatches } from './NoFiles';
import { RecentChats } from './RecentChats';
import { useLibraryViewModel } from './use-library-view-model';

export function LibraryScreen() {
  const viewModel = useLibraryViewModel();
  const { isEmpty, hasFiles, query, formatFilter, nowMs, fileActions, openImport } = viewModel;

  return (
    <Screen hasBottomBar>
      <LargeTitle title="Library">
        {!isEmpty && <Button label="Import chat" icon="add" shape="pill" onPress={openImport} />}
      </LargeTitle>
      {hasFiles && (
        <View className="gap-2 px-6 pb-1">
          <SearchField label="Search by title" value={query} onChangeText={viewModel.setQuery} />
          <FormatChips value={formatFilter} onChange={viewModel.setFormatFilter} />
        </View>
      )}
      {isEmpty ? (
        <EmptyLibrary onImport={openImport} />
      ) : (
        <FileList
          files={viewModel.files}
          filterKey={`${formatFilter}:${query}`}
          nowMs={nowMs}
          header={<RecentChats chats={viewModel.recentChats} nowMs={nowMs} onOpen={viewModel.openChat} />}
          emptyState={
            hasFiles ? (
              <NoMatches query={query} formatFilter={formatFilter} onClear={viewModel.clearFilters} />
            ) : (
              <NoFiles />
            )
          }
          onOpen={viewModel.openFile}
          onAction={fileActions.startAction}
        />
      )}
      <AdBanner slot="library" />
      <FileActionPrompt actions={fileActions} />
    </Screen>
  );
}
