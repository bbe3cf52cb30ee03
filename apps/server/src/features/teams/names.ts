import { sql, type Expression } from 'kysely';

/** Null unless the account in this column is a team. */
export const badgeOfTeam = (column: string) => sql<{ id: string; name: string } | null>`(
  select json_build_object('id', teams.id, 'name', teams.name) from teams where teams.id = ${sql.ref(column)})`;

/** Null unless the user in this column is in that team. */
export const nameOfMember = (teamId: Expression<unknown>, column: string) => sql<string | null>`(
  select member.name from team_members member where member.team_id = ${teamId} and member.user_id = ${sql.ref(column)})`;
