import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../core/format/quantities';
import { ChatHeader } from './ChatHeader';
import { DatePicker } from './DatePicker';
import { ChatDetails } from './details/ChatDetails';
import { OwnerPicker } from './details/OwnerPicker';
import { OwnerPrompt } from './details/OwnerPrompt';
import { Conversation } from './list/Conversation';
import { MessageContext } from './message/message-context';
import { SearchBar } from './search/SearchBar';
import { SearchHeader } from './search/SearchHeader';
import { SearchResultList } from './search/SearchResultList';
import { usePreviewViewModel } from './use-preview-view-model';

export function PreviewScreen() {
  const viewModel = usePreviewViewModel();
  const { search, sheet, openSheet, closeSheet } = viewModel;
  // The keyboard covers the home bar, so the search bar's padding for it goes under the keyboard.
  const keyboardOffset = -useSafeAreaInsets().bottom;

  return (
    <MessageContext value={viewModel.messageContext}>
      <Screen hasBottomBar>
        <KeyboardAvoidingView
          behavior="padding"
          enabled={search.isOpen}
          keyboardVerticalOffset={keyboardOffset}
          aria-hidden={sheet !== null}
          collapsable={false}
          className="flex-1"
        >
          {search.isOpen ? (
            <SearchHeader search={search} />
          ) : (
            <ChatHeader
              onShowDetails={() => openSheet('details')}
              onSearch={search.open}
              onJumpToDate={() => openSheet('date')}
            />
          )}
          {viewModel.showsOwnerPrompt && <OwnerPrompt onPress={() => openSheet('owner')} />}
          <Conversation
            target={viewModel.target}
            onJump={viewModel.scrollTo}
            onFirstVisibleIndexChange={viewModel.setVisibleIndex}
          />
          {search.isOpen ? (
            <SearchBar search={search} onShowResults={() => openSheet('matches')} />
          ) : (
            <BottomBar>
              <Button
                label="Export"
                icon="share-outline"
                isDisabled={viewModel.isExportDisabled}
                onPress={viewModel.openExportOptions}
              />
            </BottomBar>
          )}
        </KeyboardAvoidingView>

        {sheet?.name === 'details' && (
          <Sheet title="Chat details" hasList onClose={closeSheet}>
            <ChatDetails />
          </Sheet>
        )}
        {sheet?.name === 'owner' && (
          <Sheet title="Which one is you?" hasList onClose={closeSheet}>
            <OwnerPicker />
          </Sheet>
        )}
        {sheet?.name === 'date' && (
          <Sheet title="Jump to date" onClose={closeSheet}>
            <DatePicker visibleIndex={sheet.visibleIndex} onJump={viewModel.scrollTo} />
          </Sheet>
        )}
        {sheet?.name === 'matches' && (
          <Sheet
            title={formatCount(search.result.matchIndexes.length, 'match', 'matches')}
            hasList
            onClose={closeSheet}
          >
            <SearchResultList search={search} />
          </Sheet>
        )}
      </Screen>
    </MessageContext>
  );
}
