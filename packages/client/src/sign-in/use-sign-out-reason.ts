import { explainSignOut } from '@multipush/contract/sign-in';
import { useRouteQuery } from '../api/queries.ts';
import { useTimeText } from '../i18n/time.ts';
import { useSignInWords } from './words.ts';

/** Says why the server ended the sign-in of this refresh token or, without one, of the browser's cookie. */
export function useSignOutReason(refreshToken?: string) {
  const t = useSignInWords();
  const time = useTimeText();
  const { reason, purgeAt } = useRouteQuery('account', explainSignOut, { body: { refreshToken } }).data ?? {};
  return reason ? t(`ended_${reason}`, { date: purgeAt ? time.date(purgeAt) : '' }) : undefined;
}
