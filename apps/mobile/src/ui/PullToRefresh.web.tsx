import { useCommonWords } from '@multipush/client/i18n/common';
import { useMutation } from '@tanstack/react-query';
import { type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PullToRefreshProps } from './PullToRefresh.tsx';
import { useColors } from './theme.ts';

const FULL_PULL = 56;

/** React Native's RefreshControl does nothing in a browser. The list to pull is the child. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps) {
  const colors = useColors();
  const common = useCommonWords();
  const { mutate: refresh, isPending: isRefreshing } = useMutation({ mutationFn: () => onRefresh() });
  const [pull, setPull] = useState(0);
  const startY = useRef<number>(undefined);
  const height = isRefreshing ? FULL_PULL : pull;

  function begin({ currentTarget, touches }: TouchEvent) {
    const isAtTop = (currentTarget.lastElementChild?.scrollTop ?? 0) <= 0;
    startY.current = isAtTop ? touches[0]?.clientY : undefined;
  }

  function follow({ touches }: TouchEvent) {
    if (startY.current === undefined || !touches[0]) return;
    setPull(Math.max(0, Math.min(FULL_PULL, (touches[0].clientY - startY.current) / 2)));
  }

  function release() {
    if (pull === FULL_PULL) refresh();
    setPull(0);
  }

  return (
    <div
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPull(0)}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={common('loading')}
          color={colors.accent}
          style={{ height, opacity: height / FULL_PULL, overflow: 'hidden' }}
        />
      )}
      {children}
    </div>
  );
}
