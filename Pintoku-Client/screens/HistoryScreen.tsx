import {MAX_SEARCH_QUERY_LENGTH, type Grade} from '@pintoku/common';
import {useRef, useState} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useDebounce} from 'use-debounce';
import Button from '../components/Button';
import TextBox from '../components/form/TextBox';
import EmptyHistory from '../components/history/EmptyHistory';
import GradeFilter from '../components/history/GradeFilter';
import HistoryList from '../components/history/HistoryList';
import {layout} from '../components/layout';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {getPlainText} from '../components/text/plainText';
import {spacing} from '../config/theme';
import {useHistory} from '../hooks/useHistory';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

const PAGE_SIZE = 100;
const SEARCH_DEBOUNCE_MS = 250;

const HistoryScreen = ({navigation}: RouteProps<'History'>) => {
  const t = useText('history');
  const tHome = useText('home');
  const searchInputRef = useRef<TextInput>(null);
  const [grade, setGrade] = useState<Grade>();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(
    searchText.trim().slice(0, MAX_SEARCH_QUERY_LENGTH),
    SEARCH_DEBOUNCE_MS,
  );
  const history = useHistory({grade, query, limit: PAGE_SIZE});
  const hasNoMatch = (grade || query) && !history.isLoading && !history.error;

  const clearFilter = () => {
    searchInputRef.current?.clear();
    setSearchText('');
    setGrade(undefined);
  };

  return (
    <Screen title={t('title')} bodyLayout="edgeToEdge">
      <View style={[layout.column, styles.filters]}>
        <TextBox
          ref={searchInputRef}
          icon="magnify"
          aria-label={getPlainText(t('search'))}
          placeholder={getPlainText(t('searchPlaceholder'))}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          onChangeText={setSearchText}
        />
        <GradeFilter selectedGrade={grade} onChange={setGrade} />
      </View>
      <HistoryList
        history={history}
        emptyView={
          hasNoMatch ? (
            <StateView mood="thinking" title={t('noMatch.title')}>
              <Button
                variant="outline"
                icon="filter-off-outline"
                label={t('noMatch.clear')}
                onPress={clearFilter}
              />
            </StateView>
          ) : (
            <EmptyHistory history={history}>
              <Button
                icon="camera"
                label={tHome('takePhoto')}
                onPress={() => navigation.navigate('Camera')}
              />
            </EmptyHistory>
          )
        }
      />
    </Screen>
  );
};

export default HistoryScreen;

const styles = StyleSheet.create({
  filters: {gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm},
});
