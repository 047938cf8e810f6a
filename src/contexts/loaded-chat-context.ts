import type { ChatImport } from '../core/chat/chat-import';
import type { Chat } from '../core/chat/model';
import { createRequiredContext } from './create-required-context';

interface LoadedChat {
  chatImport: ChatImport;
  chat: Chat;
}

/** Provided to every route below `chat/[importId]`. */
export const [LoadedChatContext, useLoadedChat] = createRequiredContext<LoadedChat>('LoadedChatContext');
