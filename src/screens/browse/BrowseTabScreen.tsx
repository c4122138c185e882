import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chips';
import { MessageState } from '../../components/MessageState';
import { ModalLayer } from '../../components/ModalLayer';
import { PageBackground } from '../../components/PageBackground';
import { PageList } from '../../components/PageList';
import {
  QuestionFilterFields,
  STATUS_NAMES,
} from '../../components/QuestionFilterFields';
import { SheetPanel } from '../../components/SheetPanel';
import type { Question } from '../../domain/bank/types';
import { toggleItem } from '../../domain/collections';
import { formatCount } from '../../domain/format';
import {
  MAX_QUERY_LENGTH,
  searchQuestions,
} from '../../domain/search/searchQuestions';
import {
  EMPTY_FILTER,
  filterQuestions,
  type QuestionFilter,
} from '../../domain/study/questionFilter';
import { useBank } from '../../hooks/useBank';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useQuestionProgress } from '../../hooks/useStudyStore';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { BrowseRow } from './BrowseRow';
import { SlidingSearch } from './SlidingSearch';

const STATUS_FILTERS = ['missed', 'bookmarked', 'unseen', 'correct'] as const;

interface FilterChipsProps {
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
  onOpenSheet: () => void;
}

function FilterChips({ filter, onChange, onOpenSheet }: FilterChipsProps) {
  const sheetFilterCount = [
    filter.sections,
    filter.domains,
    filter.subskills,
    filter.difficulties,
  ].flat().length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={[layout.row, styles.chips]}
    >
      <Chip
        role="button"
        icon={SlidersHorizontal}
        label={
          sheetFilterCount > 0 ? `Filters · ${sheetFilterCount}` : 'Filters'
        }
        isSelected={sheetFilterCount > 0}
        onPress={onOpenSheet}
      />
      {STATUS_FILTERS.map(status => (
        <Chip
          key={status}
          role="checkbox"
          label={STATUS_NAMES[status]}
          isSelected={filter.statuses.includes(status)}
          onPress={() =>
            onChange({
              ...filter,
              statuses: toggleItem(filter.statuses, status),
            })
          }
        />
      ))}
    </ScrollView>
  );
}

export function BrowseTabScreen() {
  const navigation = useRootNavigation();
  const { questions, searchIndex } = useBank();
  const progress = useQuestionProgress();
  const { contentInset } = useTabBarLayout();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const search = useMemo(
    () => searchQuestions(questions, deferredQuery, searchIndex),
    [questions, deferredQuery, searchIndex],
  );
  const results = useMemo(
    () => filterQuestions(search.questions, filter, progress),
    [search, filter, progress],
  );

  const openQuestion = useCallback(
    (question: Question) =>
      navigation.navigate('QuestionReview', {
        questionIds: results.map(result => result.id),
        initialIndex: results.indexOf(question),
      }),
    [navigation, results],
  );
  const closeSheet = () => setIsSheetOpen(false);
  const clearSearchAndFilter = () => {
    setQuery('');
    setFilter(EMPTY_FILTER);
  };
  const resultCountText = formatCount(results.length, 'question');
  useChangeAnnouncement(resultCountText);
  const emptyHelp =
    deferredQuery.trim().length > MAX_QUERY_LENGTH
      ? `A search can have up to ${MAX_QUERY_LENGTH} characters.`
      : 'Try fewer words or fewer filters.';

  return (
    <PageBackground>
      <View style={[layout.pageColumn, layout.tightStack, styles.header]}>
        <SlidingSearch title="Browse" query={query} onChange={setQuery} />
        <FilterChips
          filter={filter}
          onChange={setFilter}
          onOpenSheet={() => setIsSheetOpen(true)}
        />
        <AppText
          variant="captionStrong"
          color="textMuted"
          numberOfLines={1}
          maxScale={1.5}
        >
          {search.isCorrected && results.length > 0
            ? `${resultCountText} for “${search.words.join(' ')}”`
            : resultCountText}
        </AppText>
      </View>
      <PageList
        // A new search or filter starts at the top of the list.
        scrollResetKey={JSON.stringify([search.words, filter])}
        data={results}
        extraData={search.words}
        keyExtractor={question => question.id}
        renderItem={({ item }) => (
          <BrowseRow
            question={item}
            searchWords={search.words}
            onOpen={openQuestion}
          />
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <MessageState
            icon={SearchX}
            title="No questions match."
            message={emptyHelp}
            action={{
              label: 'Clear search and filters',
              onPress: clearSearchAndFilter,
            }}
          />
        }
        bottomPadding={contentInset}
      />
      {isSheetOpen && (
        <ModalLayer label="Filters" onClose={closeSheet}>
          <SheetPanel
            title="Filters"
            onClose={closeSheet}
            footer={
              <View style={layout.tileRow}>
                <Button
                  label="Reset"
                  variant="secondary"
                  onPress={() => setFilter(EMPTY_FILTER)}
                />
                <Button
                  label={`Show ${resultCountText}`}
                  onPress={closeSheet}
                  style={layout.fill}
                />
              </View>
            }
          >
            <QuestionFilterFields
              filter={filter}
              offeredStatuses={STATUS_FILTERS}
              onChange={setFilter}
            />
          </SheetPanel>
        </ModalLayer>
      )}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  chipScroller: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
});
