import { Button, Group } from '@mantine/core';
import { useExport } from '@multipush/client/account/use-export';
import { useAccountWords } from '@multipush/client/account/words';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { useState } from 'react';
import { LinkTarget } from '../../ui/LinkTarget.tsx';
import { Page } from '../../ui/Page.tsx';
import { ApiKeys } from '../api-keys/ApiKeys.tsx';
import { DesktopNotifications } from '../devices/DesktopNotifications.tsx';
import { download } from '../files/download.ts';
import { FilesSection } from '../files/FilesSection.tsx';
import { PolicyDialog } from '../sign-in/PolicyDialog.tsx';
import { DeletionDialog } from './DeletionDialog.tsx';
import { Devices } from './Devices.tsx';
import { Methods } from './Methods.tsx';
import { Profile } from './Profile.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export function AccountPage() {
  const t = useAccountWords();
  const localized = useLocalized();
  const exporting = useExport(download);
  const [dialog, show] = useState<'policy' | 'deletion'>();
  const close = () => show(undefined);
  return (
    <Page title={t('account')} actions={<SignOutButton />}>
      <Profile />
      <Methods />
      <LinkTarget name="devices">
        <Devices />
      </LinkTarget>
      <DesktopNotifications />
      <LinkTarget name="files">
        <FilesSection />
      </LinkTarget>
      <ApiKeys />
      <Group justify="space-between">
        <Button variant="default" onClick={() => show('policy')}>
          {localized(privacyPolicy.title)}
        </Button>
        <Button variant="default" me="auto" onClick={exporting.start}>
          {exporting.label}
        </Button>
        <Button variant="light" color="danger" onClick={() => show('deletion')}>
          {t('deleteAccount')}
        </Button>
      </Group>
      {dialog === 'policy' && <PolicyDialog onClose={close} />}
      {dialog === 'deletion' && <DeletionDialog onClose={close} />}
    </Page>
  );
}
