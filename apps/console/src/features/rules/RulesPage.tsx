import { Button, Text } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import {
  type ListedRule,
  useMoveRule,
  useRuleLabel,
  useRules,
  useRuleSummary,
} from '@multipush/client/rules/use-rules';
import { useRuleWords } from '@multipush/client/rules/words';
import { useMayChange } from '@multipush/client/teams/acting';
import { ArrowDown, ArrowUp, Pencil, Plus, Split } from 'lucide-react';
import { useState } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { RuleDialog } from './RuleDialog.tsx';

export function RulesPage() {
  const t = useRuleWords();
  const [editing, edit] = useState<{ rule?: ListedRule }>();
  const add = useMayChange() && (
    <Button variant="light" px="md" leftSection={<Plus size={16} />} onClick={() => edit({})}>
      {t('newRule')}
    </Button>
  );
  return (
    <Page title={t('title')} actions={add}>
      <QueryState query={useRules()} empty={{ icon: Split, title: t('empty'), hint: t('emptyHint') }}>
        {(rules) => (
          <Section flush hint={t('listHint')}>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} onEdit={() => edit({ rule })} />
            ))}
          </Section>
        )}
      </QueryState>
      {editing && <RuleDialog {...editing} onClose={() => edit(undefined)} />}
    </Page>
  );
}

function RuleRow({ rule, onEdit }: { rule: ListedRule; onEdit: () => void }) {
  const common = useCommonWords();
  const label = useRuleLabel()(rule);
  const { conditions, actions } = useRuleSummary(rule);
  const { up, down } = useMoveRule(rule);
  const buttons = useMayChange() && (
    <>
      <IconButton icon={ArrowUp} label={up.label} disabled={up.disabled} onClick={up.move} />
      <IconButton icon={ArrowDown} label={down.label} disabled={down.disabled} onClick={down.move} />
      <IconButton icon={Pencil} label={`${common('edit')} ${label}`} onClick={onEdit} />
    </>
  );
  return (
    <Row title={label} subtitle={conditions} trailing={buttons}>
      <Text size="sm">→ {actions}</Text>
    </Row>
  );
}
