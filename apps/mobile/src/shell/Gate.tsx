import type { User } from '@multipush/contract/account';
import { SignedIn } from './SignedIn.tsx';
import { SignedOut } from './SignedOut.tsx';

export const Gate = ({ user }: { user?: User }) => (user ? <SignedIn user={user} /> : <SignedOut />);
