import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { Screens, Tab } from '../../navigation/routes.ts';
import { ApiKeysScreen } from '../api-keys/ApiKeysScreen.tsx';
import { NewApiKeyScreen } from '../api-keys/NewApiKeyScreen.tsx';
import { FilesScreen } from '../files/FilesScreen.tsx';
import { inChosenTeam } from '../teams/Switcher.tsx';
import { AccountScreen } from './AccountScreen.tsx';
import { DeleteAccountScreen } from './DeleteAccountScreen.tsx';
import { DevicesScreen } from './DevicesScreen.tsx';
import { PrivacyScreen } from './PrivacyScreen.tsx';
import { ScannerScreen } from './scanner/ScannerScreen.tsx';
import { SignInMethodsScreen } from './SignInMethodsScreen.tsx';

export type AccountParams = Record<
  'SignInMethods' | 'Devices' | 'Files' | 'ApiKeys' | 'NewApiKey' | 'Scanner' | 'Privacy' | 'DeleteAccount',
  undefined
>;

export const accountScreens: Screens<AccountParams> = {
  SignInMethods: SignInMethodsScreen,
  Devices: DevicesScreen,
  Files: inChosenTeam(FilesScreen),
  ApiKeys: ApiKeysScreen,
  NewApiKey: NewApiKeyScreen,
  Scanner: ScannerScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const accountTab: Tab = { label: { en: 'Account', zh: '账号' }, icon: CircleUserRound, Screen: AccountScreen };
