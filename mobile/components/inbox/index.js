export { Composer } from './Composer';
export { ConversationRow } from './ConversationRow';
export { MessageList } from './MessageList';
export { ThreadOptions } from './ThreadOptions';
