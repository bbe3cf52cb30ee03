import { size, space } from '@multipush/client/theme';
import { useDiscover } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { TopicCategory } from '@multipush/contract/topics';
import { useIsFocused } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Action } from '../../../ui/Banner.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import type { EmptyStateProps } from '../../../ui/EmptyState.tsx';
import { SearchField } from '../../../ui/SearchField.tsx';
import { categoryIcons } from '../icons.ts';
import { TopicList } from './TopicList.tsx';

export function Discover({ create }: { create: Action }) {
  const t = useTopicWords();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<TopicCategory>();
  const query = useDiscover({ category, search }, useIsFocused());
  // A mouse cannot scroll the categories sideways, so a wide window shows them all.
  const isWide = useWindowDimensions().width >= size.column;

  const empty: EmptyStateProps =
    category || search.trim()
      ? { icon: SearchX, tone: 'neutral', title: t('noMatch'), hint: t('noMatchHint') }
      : { icon: Compass, title: t('nothingToDiscover'), hint: t('nothingToDiscoverHint'), action: create };
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      </View>
      <View role="radiogroup" aria-label={t('category')}>
        <ScrollView
          horizontal={!isWide}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.chips, isWide && styles.wrapped]}
        >
          {[undefined, ...TopicCategory.options].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={t(option ?? 'all')}
              icon={option ? categoryIcons[option] : LayoutGrid}
              selected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ScrollView>
      </View>
      <TopicList query={query} empty={empty} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, marginTop: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
