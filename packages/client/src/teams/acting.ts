import { listTeams, type Team } from '@multipush/contract/teams';
import { createContext, createElement, type ReactNode, use, useMemo } from 'react';
import { create } from 'zustand';
import { ApiContext, useApi } from '../api/context.ts';
import { useRouteQuery } from '../api/queries.ts';
import { defineWords } from '../i18n/words.ts';

export const useActingWords = defineWords('acting', {
  en: {
    teams: 'Teams',
    switcher: 'Showing',
    personal: 'Personal',
    adminsOnly: 'Only admins see secrets and make changes.',
    adminsSend: "Only admins can send with the team's tokens.",
    membersOwn: "This is each member's own channel. It reaches whoever is on call, or everyone if nobody is.",
    setUpMine: 'Set up yours',
    members_one: '1 member',
    members_other: '{{count}} members',
  },
  zh: {
    teams: '团队',
    switcher: '当前查看',
    personal: '个人',
    adminsOnly: '只有管理员可以查看密钥和修改设置。',
    adminsSend: '只有管理员可以用团队的令牌发送。',
    membersOwn: '这是每位成员自己的渠道，会发给值班人；无人值班时发给所有人。',
    setUpMine: '设置我的渠道',
    members_other: '{{count}} 名成员',
  },
});

export const useTeams = ({ enabled = true } = {}) =>
  useRouteQuery('teams', listTeams, {}, { select: ({ items }) => items, enabled });

export const useTeamChoice = create<{ teamId?: string }>(() => ({}));

/** Without an id, the screens for sending show the person's own things. */
export const chooseTeam = (teamId?: string) => useTeamChoice.setState({ teamId: teamId || undefined });

/** Once they are out of the chosen team, it is their own things again. */
export function useSwitcher() {
  const t = useActingWords();
  const { teamId } = useTeamChoice();
  const query = useTeams();
  const teams = query.data ?? [];
  return {
    query,
    isUnknown: teamId !== undefined && !query.data,
    team: teams.find(({ id }) => id === teamId),
    hasTeams: teams.length > 0,
    options: [{ value: '', label: t('personal') }, ...teams.map(({ id, name }) => ({ value: id, label: name }))],
  };
}

const TeamContext = createContext<Team | undefined>(undefined);

/** Below it, each route that can act for a team acts for this one. */
export function ActingFor({ team, children }: { team: Team | undefined; children: ReactNode }) {
  const own = useApi();
  const teamId = team?.id;
  const api = useMemo(() => ({ ...own, teamId, call: own.callFor(teamId) }), [own, teamId]);
  return createElement(ApiContext, { key: teamId, value: api }, createElement(TeamContext, { value: team }, children));
}

export const useActingTeam = () => use(TeamContext);

export const useMayChange = () => useActingTeam()?.role !== 'member';

/** Draws nothing for a member of the team who is no admin. */
export const IfMayChange = ({ children }: { children: ReactNode }) => (useMayChange() ? children : null);
