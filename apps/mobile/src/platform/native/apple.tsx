import { radius, size } from '@multipush/client/theme';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType as Type,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { Apple } from '../account.ts';

function unlessCancelled(error: Error & { code?: string }): undefined {
  if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
}

export const apple: Apple = {
  isAvailable: isAvailableAsync,

  async authorize(nonce) {
    // No scopes: an account needs neither a name nor an email address.
    const credential = await signInAsync({ nonce }).catch(unlessCancelled);
    if (!credential) return undefined;
    return { identityToken: credential.identityToken ?? '', authorizationCode: credential.authorizationCode ?? '' };
  },

  Button: ({ scheme, onPress }) => (
    <AppleAuthenticationButton
      buttonType={Type.SIGN_IN}
      buttonStyle={scheme === 'dark' ? Style.WHITE : Style.BLACK}
      cornerRadius={radius.control}
      style={{ height: size.target }}
      onPress={onPress}
    />
  ),
};
