import { previewRule, type RuleMatch } from '@multipush/contract/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useRouteQuery } from '../api/queries.ts';
import { useDebounced } from '../forms/use-debounced.ts';
import { useTimeText } from '../i18n/time.ts';
import { useRuleLabel } from './use-rules.ts';
import { faultsInMatch, matchOf, type RuleValues } from './values.ts';
import { useRuleWords } from './words.ts';

const MOST_ROWS = 8;

/** What the rule in the surrounding form would have caught, ready to show. */
export function useRulePreview(id?: string) {
  const t = useRuleWords();
  const time = useTimeText();
  const labelOf = useRuleLabel();
  const [conditions, match] = useWatch<RuleValues, ['conditions', 'match']>({ name: ['conditions', 'match'] });
  const typed = { conditions, match };
  const settled = useDebounced(faultsInMatch(typed).length === 0 ? JSON.stringify(matchOf(typed)) : '');
  const body = { id, match: JSON.parse(settled || '{}') as RuleMatch };

  const query = useRouteQuery(
    'rules',
    previewRule,
    { body },
    {
      enabled: settled !== '',
      gcTime: 0,
      placeholderData: keepPreviousData,
      select({ items, checked }) {
        const caught = items.filter(({ takenBy }) => !takenBy);
        const shown = [...caught, ...items.filter(({ takenBy }) => takenBy)].slice(0, MOST_ROWS);
        return {
          summary: checked > 0 ? t('caught', { caught: caught.length, count: checked }) : t('noMessages'),
          rows: shown.map(({ source, createdAt, takenBy, ...message }) => ({
            ...message,
            subtitle: [source, time.minute(createdAt)].filter(Boolean).join(' · '),
            warning: takenBy && t('takenBy', { name: labelOf(takenBy) }),
          })),
          more: items.length > MOST_ROWS ? t('moreMatches', { more: items.length - MOST_ROWS }) : undefined,
        };
      },
    },
  );
  const incomplete: typeof query.data = { summary: t('incomplete'), rows: [], more: undefined };
  return { ...query, data: settled ? query.data : incomplete };
}
