import { fingerprint } from '../vault.ts';

/** One thing that a monitor says is firing, as it is stored. */
export const memberOf = (name: string, startedAt?: number) => fingerprint(name) + (startedAt ? `@${startedAt}` : '');

function unpack(member: string) {
  const [name, startedAt] = member.split('@');
  return [name, Number(startedAt)] as const;
}

/** A later start shows that a member has fired anew, even if nobody said that it had ended. */
export function hasNewMember(members: string[] | null, earlier: string[] | null) {
  if (!members) return false;
  const starts = new Map(earlier?.map(unpack));
  return members.map(unpack).some(([name, startedAt]) => {
    const known = starts.get(name);
    return known === undefined || startedAt > known;
  });
}
