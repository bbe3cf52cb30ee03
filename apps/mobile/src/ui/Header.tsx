import { useCommonWords } from '@multipush/client/i18n/common';
import { useActingTeam } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

/** A tab has a large title. A screen that was opened from another has a back button. */
export function Header({ title, actions }: { title: string; actions?: ReactNode }) {
  const common = useCommonWords();
  const navigation = useNavigation();
  const team = useActingTeam();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ type, routes }) => type === 'stack' && routes[0]?.key !== key);
  return (
    <View style={[styles.header, !isPushed && styles.ofTab, !actions && styles.withoutActions]}>
      {isPushed && (
        <IconButton icon={ArrowLeft} color="text" label={common('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        <Text role="heading" variant={isPushed ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {isPushed && team && (
          <Text variant="caption" color="accent" numberOfLines={1}>
            {team.name}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  ofTab: { paddingStart: space.md },
  withoutActions: { paddingEnd: space.md },
  title: { flex: 1, paddingHorizontal: space.xs },
});
