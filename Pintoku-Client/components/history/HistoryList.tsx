import type {ExplanationSummary} from '@pintoku/common';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, type ListRenderItemInfo} from 'react-native';
import {spacing} from '../../config/theme';
import type {History} from '../../hooks/useHistory';
import {useText} from '../../hooks/useText';
import {getRelativeDay} from '../../utils/dates';
import {layout} from '../layout';
import RubyText from '../RubyText';
import {ErrorView, LoadingView} from '../StateView';
import DeleteDialog from './DeleteDialog';
import SwipeableHistoryRow from './SwipeableHistoryRow';

const ListFooter = ({history}: {history: History}) => {
  const t = useText('history');
  if (history.isLoading) {
    return <LoadingView />;
  }
  if (history.error) {
    return <ErrorView error={history.error} onRetry={history.refresh} />;
  }
  return (
    <RubyText size="caption" color="textMuted" isCentered>
      {t('swipeHint')}
    </RubyText>
  );
};

interface HistoryListProps {
  history: History;
  emptyView: ReactElement;
}

/** A virtualized list under the headings today, yesterday and each earlier month. */
const HistoryList = ({history, emptyView}: HistoryListProps) => {
  const t = useText('history');
  const [deletionTarget, setDeletionTarget] = useState<ExplanationSummary>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {summaries} = history;

  const getHeading = ({createdAt}: ExplanationSummary) => {
    const date = new Date(createdAt);
    const relativeDay = getRelativeDay(createdAt, new Date());
    return relativeDay
      ? t(relativeDay)
      : t('month', {year: date.getFullYear(), month: date.getMonth() + 1});
  };

  const renderRow = ({item, index}: ListRenderItemInfo<ExplanationSummary>) => (
    <>
      {(index === 0 ||
        getHeading(item) !== getHeading(summaries[index - 1])) && (
        <RubyText
          role="heading"
          color="textSecondary"
          isBold
          style={styles.heading}>
          {getHeading(item)}
        </RubyText>
      )}
      <SwipeableHistoryRow summary={item} onRequestDelete={setDeletionTarget} />
    </>
  );

  const refreshList = async () => {
    setIsRefreshing(true);
    await history.refresh();
    setIsRefreshing(false);
  };

  return (
    <>
      <FlatList
        testID="history-list"
        data={summaries}
        renderItem={renderRow}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={history.loadNextPage}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        contentContainerStyle={[layout.column, styles.content]}
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          summaries.length > 0 ? <ListFooter history={history} /> : null
        }
      />
      {deletionTarget && (
        <DeleteDialog
          summary={deletionTarget}
          onClose={() => setDeletionTarget(undefined)}
        />
      )}
    </>
  );
};

export default HistoryList;

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.xl},
  heading: {marginTop: spacing.xs, marginBottom: spacing.sm},
});
