export { ImportedChatsScreen as default } from '../screens/ImportedChats';
