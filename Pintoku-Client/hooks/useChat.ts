import {stripRuby} from '@pintoku/common';
import type {ApiResponse} from '../api/ApiClient';
import {hasErrorCode} from '../api/ApiError';
import {useSession} from '../screens/Contexts/SessionContext';
import {useApiMutation, useApiQuery} from './useApi';

/** An explanation's chat thread, and the one message that is being sent or failed to send. */
export function useChat(explanationId: string, slideIndex?: number) {
  const {queryClient} = useSession();
  const request = {id: explanationId, body: {slideIndex}};
  const queryKey = ['getChat', request];
  const query = useApiQuery('getChat', request);
  const sending = useApiMutation('sendChatMessage', {
    async onSuccess({childMessage, reply, ...chatState}) {
      // A refetch that began before the message was stored would remove it again.
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<ApiResponse<'getChat'>>(queryKey, current => ({
        ...chatState,
        messages: [
          ...(current?.messages ?? []).filter(
            ({id}) => id !== childMessage.id && id !== reply.id,
          ),
          childMessage,
          reply,
        ],
      }));
      // The copies of the thread that were opened from other slides lack this message.
      queryClient.removeQueries({queryKey: ['getChat'], type: 'inactive'});
    },
  });
  const isRefused = hasErrorCode(sending.error, 'CHAT_LIMIT_REACHED');

  return {
    query,
    remainingCount: isRefused ? 0 : query.data?.remainingMessageCount,
    unsentText:
      sending.isPending || sending.isError
        ? sending.variables.body?.text
        : undefined,
    isSending: sending.isPending,
    sendError: isRefused ? null : sending.error,
    sendMessage(text: string) {
      const clientMessageId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
      sending.mutate({
        id: explanationId,
        body: {text: stripRuby(text), slideIndex, clientMessageId},
      });
    },
    /** Repeats the `clientMessageId`, so the message counts once. */
    resendMessage: () => sending.variables && sending.mutate(sending.variables),
    discardMessage: sending.reset,
  };
}
