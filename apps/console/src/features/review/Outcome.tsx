import { Group, Text } from '@mantine/core';
import type { Held } from '@multipush/client/review/use-held-list';
import { useReviewWords } from '@multipush/client/review/words';
import type { ReviewAction } from '@multipush/contract/review';
import { Ban, Check, CircleMinus, Flag, Pencil, RefreshCw, Undo2, X } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';

export const outcomeLooks = {
  approve: { icon: Check, tone: 'success' },
  reject: { icon: X, tone: 'danger' },
  reopen: { icon: Undo2, tone: 'accent' },
  suspend: { icon: Ban, tone: 'danger' },
  restore: { icon: Undo2, tone: 'accent' },
  resolve: { icon: Flag, tone: 'neutral' },
  changed: { icon: Pencil, tone: 'warning' },
  gone: { icon: CircleMinus, tone: 'neutral' },
} as const;

/** Takes the place of a card's buttons, and after the reviewer's own decision their focus too. */
export function Outcome({ made, change = 'gone', showLatest }: Omit<Held<never>, 'item'> & { made?: ReviewAction }) {
  const t = useReviewWords();
  const { icon: Icon, tone } = outcomeLooks[made ?? change];
  const status = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (made) status.current?.focus({ preventScroll: true });
  }, [made]);

  return (
    <>
      {change === 'changed' && <IconButton icon={RefreshCw} label={t('showLatest')} onClick={showLatest} />}
      <Group ref={status} role="status" tabIndex={-1} gap={6} c={tone} mih={36} wrap="nowrap">
        <Icon size={16} />
        <Text size="sm" fw={600}>
          {t(made ? `${made}Done` : change)}
        </Text>
      </Group>
    </>
  );
}
