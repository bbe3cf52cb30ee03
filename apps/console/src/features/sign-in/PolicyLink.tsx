import { Anchor } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { PolicyDialog } from './PolicyDialog.tsx';

export function PolicyLink() {
  const localized = useLocalized();
  const [isOpen, policy] = useDisclosure();
  return (
    <div>
      <Anchor component="button" size="sm" py="xs" display="block" onClick={policy.open}>
        {localized(privacyPolicy.title)}
      </Anchor>
      {isOpen && <PolicyDialog onClose={policy.close} />}
    </div>
  );
}
