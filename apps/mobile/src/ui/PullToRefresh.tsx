import { useMutation } from '@tanstack/react-query';
import { RefreshControl, type ViewProps } from 'react-native';
import { useColors } from './theme.ts';

export interface PullToRefreshProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. Import it without an extension, as browsers have a version of their own. */
export function PullToRefresh({ onRefresh, ...fromScrollView }: PullToRefreshProps) {
  const colors = useColors();
  const { mutate: refresh, isPending: isRefreshing } = useMutation({ mutationFn: () => onRefresh() });
  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={isRefreshing}
      onRefresh={() => refresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
