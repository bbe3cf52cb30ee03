import { Button } from '@mantine/core';
import { useKeyRow, useKeys } from '@multipush/client/api-keys/use-keys';
import { useKeyWords } from '@multipush/client/api-keys/words';
import type { ApiKey } from '@multipush/contract/api-keys';
import { KeySquare, Plus } from 'lucide-react';
import { useState } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { KeyDialog } from './KeyDialog.tsx';

export function ApiKeys() {
  const t = useKeyWords();
  const [isCreating, setCreating] = useState(false);
  return (
    <Section flush title={t('title')} hint={t('hint')}>
      <QueryState query={useKeys()}>
        {(keys) => (
          <>
            {keys.map((each) => (
              <KeyRow key={each.id} {...each} />
            ))}
            <Row
              leading={<IconTile icon={Plus} tone="neutral" />}
              title={t('newKey')}
              onClick={() => setCreating(true)}
            />
          </>
        )}
      </QueryState>
      {isCreating && <KeyDialog onClose={() => setCreating(false)} />}
    </Section>
  );
}

function KeyRow(apiKey: ApiKey) {
  const { name } = apiKey;
  const t = useKeyWords();
  const { facts, lastUse, revoke, isRevoking } = useKeyRow(apiKey);
  return (
    <Row
      leading={<IconTile icon={KeySquare} />}
      title={name}
      subtitle={`${facts} · ${lastUse}`}
      trailing={
        <Button variant="subtle" px="xs" aria-label={t('revokeKey', { name })} loading={isRevoking} onClick={revoke}>
          {t('revoke')}
        </Button>
      }
    />
  );
}
