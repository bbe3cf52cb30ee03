import { space } from '@multipush/client/theme';
import { useDiscover } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { TopicCategory } from '@multipush/contract/topics';
import { useIsFocused } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../../ui/Banner.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { ChipRow } from '../../../ui/ChipRow.tsx';
import type { EmptyStateProps } from '../../../ui/EmptyState.tsx';
import { SearchField } from '../../../ui/SearchField.tsx';
import { categoryIcons } from '../icons.ts';
import { TopicList } from './TopicList.tsx';

export function Discover({ create }: { create: Action }) {
  const t = useTopicWords();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<TopicCategory>();
  const query = useDiscover({ category, search }, useIsFocused());

  const empty: EmptyStateProps =
    category || search.trim()
      ? { icon: SearchX, tone: 'neutral', title: t('noMatch'), hint: t('noMatchHint') }
      : { icon: Compass, title: t('nothingToDiscover'), hint: t('nothingToDiscoverHint'), action: create };
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      </View>
      <ChipRow label={t('category')} style={styles.categories}>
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
      </ChipRow>
      <TopicList query={query} empty={empty} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, marginTop: -space.xs },
  categories: { paddingTop: space.sm, paddingBottom: space.md },
});
