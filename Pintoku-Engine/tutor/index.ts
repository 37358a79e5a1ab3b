/* A separate entry point, so that only the process that chats loads the question bank and the weights. */
export type {ChatRequest} from './conversation';
export {replyToMessage, type ChatReply} from './replyToMessage';
export {suggestQuestions} from './suggestQuestions';
