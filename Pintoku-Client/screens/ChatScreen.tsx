import {MAX_CHAT_MESSAGE_LENGTH} from '@pintoku/common';
import {useState} from 'react';
import {View} from 'react-native';
import Dialog from '../components/Dialog';
import DiscardGuard from '../components/form/DiscardGuard';
import Notice from '../components/Notice';
import ReportForm from '../components/ReportForm';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import type {ChatBubble, ChatContent} from '../components/slide/content';
import {documentLayout} from '../components/slide/documentLayout';
import DocumentView from '../components/slide/DocumentView';
import TextComposer from '../components/TextComposer';
import {useChat} from '../hooks/useChat';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {useExplanation} from '../hooks/useExplanation';
import {useIsOnline} from '../hooks/useIsOnline';
import {useReadAloud} from '../hooks/useReadAloud';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

const ChatScreen = ({route}: RouteProps<'Chat'>) => {
  const t = useText('chat');
  const tCommon = useText('common');
  const tPlayer = useText('player');
  const isOnline = useIsOnline();
  const {explanationId, slideIndex} = route.params;
  const {data: explanation} = useExplanation(explanationId);
  const {
    query,
    remainingCount,
    unsentText,
    isSending,
    sendError,
    sendMessage,
    resendMessage,
    discardMessage,
  } = useChat(explanationId, slideIndex);
  const {createReadAloudAction, sound} = useReadAloud(explanationId);
  const [reportedMessageId, setReportedMessageId] = useState<string>();
  const [draft, setDraft] = useState('');
  const error = sendError ?? (query.data ? null : query.error);
  const errorMessage = useErrorMessage(error);
  const {messages = [], suggestedQuestions = []} = query.data ?? {};
  const canAsk = isOnline && !!remainingCount;

  const bubbles: ChatBubble[] = [
    {id: 'greeting', role: 'tutor', text: t('greeting'), actions: []},
    ...messages.map(({id, role, text, audioUrl}): ChatBubble => ({
      id,
      role,
      text,
      actions: audioUrl
        ? [
            createReadAloudAction(audioUrl),
            {
              icon: 'report',
              label: t('report'),
              onPress: () => setReportedMessageId(id),
            },
          ]
        : [],
    })),
    ...(unsentText
      ? [{id: 'unsent', role: 'child' as const, text: unsentText, actions: []}]
      : []),
  ];
  const content: ChatContent = {
    view: 'chat',
    label: t('thread'),
    problemText: explanation?.problemText ?? '',
    bubbles,
    typingLabel: isSending ? t('typing') : undefined,
    feedback:
      sendError || (error && isOnline)
        ? {
            kind: 'notice',
            title: sendError ? t('sendFailed') : tCommon('loadFailed'),
            text: errorMessage,
            actions: [
              {
                icon: 'retry',
                label: tCommon('retry'),
                onPress: sendError ? resendMessage : () => query.refetch(),
              },
              ...(sendError
                ? [{label: tCommon('cancel'), onPress: discardMessage}]
                : []),
            ],
          }
        : undefined,
    suggestions:
      canAsk && !unsentText
        ? suggestedQuestions.map(label => ({
            label,
            onPress: () => sendMessage(label),
          }))
        : [],
  };

  return (
    <Screen title={t('title')} bodyLayout="edgeToEdge">
      {!!remainingCount && (
        <View style={documentLayout.above}>
          <RubyText size="caption" color="textMuted" isCentered>
            {t('remaining', {remainingCount})}
          </RubyText>
        </View>
      )}
      <DocumentView label={t('thread')} content={content} />
      <View style={documentLayout.below}>
        {remainingCount === 0 && (
          <Notice tone="warning" message={t('limitReached')} />
        )}
        {remainingCount !== 0 && !isOnline && (
          <Notice tone="warning" message={t('offline')} />
        )}
        <TextComposer
          label={t('placeholder')}
          submitLabel={t('send')}
          submitIcon="send"
          maxLength={MAX_CHAT_MESSAGE_LENGTH}
          isDisabled={!isOnline || remainingCount === 0}
          // A new message would replace the unsent one.
          isBusy={unsentText !== undefined || !query.data}
          onChangeText={setDraft}
          onSubmit={sendMessage}
        />
      </View>
      {sound}
      <DiscardGuard hasUnsavedInput={draft !== '' || sendError !== null} />
      {reportedMessageId !== undefined && (
        <Dialog
          title={tPlayer('report.title')}
          closeLabel={tCommon('close')}
          onClose={() => setReportedMessageId(undefined)}>
          <ReportForm
            explanationId={explanationId}
            chatMessageId={reportedMessageId}
          />
        </Dialog>
      )}
    </Screen>
  );
};

export default ChatScreen;
