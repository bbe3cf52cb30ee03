import { Button } from '@mantine/core';
import { useUpdateAccount } from '@multipush/client/account/use-account';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { Clock } from 'lucide-react';
import { IconTile } from './IconTile.tsx';
import { Row } from './Row.tsx';

/** The account's time zone, with an offer of the browser's where that differs. */
export function TimeZoneRow() {
  const t = useAccountWords();
  const tell = useOutcome();
  const update = useUpdateAccount();
  const saved = useUser().timeZone;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const offer = timeZone !== saved && (
    <Button
      variant="default"
      loading={update.isPending}
      onClick={() => tell(update.mutateAsync({ body: { timeZone } }))}
    >
      {t('useTimeZone', { timeZone })}
    </Button>
  );
  return <Row leading={<IconTile icon={Clock} />} title={t('timeZone')} subtitle={saved} trailing={offer} />;
}
