export { ChatLayout as default } from '../../../screens/ChatLayout';
