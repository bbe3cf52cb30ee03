import { AUDIENCES, isAudience } from '@multipush/contract/message';
import type { Team } from '@multipush/contract/teams';
import { defineWords } from '../i18n/words.ts';
import { useTeams } from './acting.ts';

export const useAudienceWords = defineWords('audiences', {
  en: { who: 'Who', oncall: 'On call', next: 'Next on call', everyone: 'Everyone', former: 'A former member' },
  zh: { who: '通知谁', oncall: '值班人', next: '下一位值班人', everyone: '所有人', former: '已离开的成员' },
});

export const memberOptions = ({ members }: Pick<Team, 'members'>) =>
  members.map(({ userId, name }) => ({ value: userId, label: name }));

/** Words a step's `to`. */
export function useAudienceName(to: string | undefined) {
  const t = useAudienceWords();
  const teams = useTeams({ enabled: to !== undefined && !isAudience(to) }).data;
  if (!to) return undefined;
  if (isAudience(to)) return t(to);
  return teams && (teams.flatMap(memberOptions).find(({ value }) => value === to)?.label ?? t('former'));
}

/** What a step's `to` can be. One that names someone who has left stays in sight until it is changed. */
export function useAudienceOptions(team: Team, chosen: string) {
  const t = useAudienceWords();
  const options = [...AUDIENCES.map((value) => ({ value, label: t(value) })), ...memberOptions(team)];
  return options.some(({ value }) => value === chosen) ? options : [...options, { value: chosen, label: t('former') }];
}
