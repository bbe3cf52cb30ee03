import { useDebounced } from '@multipush/client/forms/use-debounced';
import { defineWords } from '@multipush/client/i18n/words';
import type { Message } from '@multipush/contract/inbox';
import { limits } from '@multipush/contract/limits';
import { fitsIn, Link } from '@multipush/contract/text';
import { Eye } from 'lucide-react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Letter } from './Letter.tsx';

const useWords = defineWords('console-preview', {
  en: {
    preview: 'Preview',
    blank: 'Nothing to preview yet',
    blankHint: 'What you type shows here as readers will see it.',
  },
  zh: { preview: '预览', blank: '还没有可预览的内容', blankHint: '输入的内容会按读者看到的样子显示在这里。' },
});

export function Preview({ draft }: { draft: Partial<Message> }) {
  const t = useWords();
  const typed = useDebounced(draft.content ?? '');
  const content = fitsIn(typed, limits.content) ? typed : '';
  return (
    <Section title={t('preview')}>
      {draft.title?.trim() || content.trim() ? (
        <Letter message={{ ...draft, content, url: Link.safeParse(draft.url).data }} />
      ) : (
        <EmptyState icon={Eye} title={t('blank')} hint={t('blankHint')} />
      )}
    </Section>
  );
}
