export { readConversation } from './inbox.js';
export { openConversation } from './open.js';
export { markDelivered, markRead } from './receipts.js';
export { routes } from './routes.js';
export { sendMessage } from './send.js';
