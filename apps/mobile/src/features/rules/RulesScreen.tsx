import { useCommonWords } from '@multipush/client/i18n/common';
import {
  type ListedRule,
  useMoveRule,
  useRuleLabel,
  useRules,
  useRuleSummary,
} from '@multipush/client/rules/use-rules';
import { useRuleWords } from '@multipush/client/rules/words';
import { space } from '@multipush/client/theme';
import { useMayChange } from '@multipush/client/teams/acting';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const t = useRuleWords();
  const common = useCommonWords();
  const query = useRules();
  const [isReordering, setReordering] = useState(false);
  const mayChange = useMayChange();
  const add = { label: t('newRule'), onPress: () => navigation.navigate('RuleEditor', {}) };

  const actions = isReordering ? (
    <IconButton icon={Check} label={common('done')} onPress={() => setReordering(false)} />
  ) : (
    <>
      {query.data?.[1] && <IconButton icon={ArrowUpDown} label={t('reorder')} onPress={() => setReordering(true)} />}
      <IconButton icon={Plus} {...add} />
    </>
  );
  return (
    <Screen title={t('title')} actions={mayChange && actions} onRefresh={query.refetch}>
      <QueryState
        query={query}
        empty={{ icon: Split, title: t('empty'), hint: t('emptyHint'), action: mayChange ? add : undefined }}
      >
        {(rules) => (
          <Group footer={t('listHint')}>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} isReordering={isReordering} />
            ))}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}

function RuleRow({ rule, isReordering }: { rule: ListedRule; isReordering: boolean }) {
  const navigation = useAppNavigation();
  const { conditions, actions } = useRuleSummary(rule);
  const { up, down } = useMoveRule(rule);
  const arrows = (
    <Stack row style={{ marginHorizontal: -space.md }}>
      <IconButton icon={ArrowUp} label={up.label} disabled={up.disabled} onPress={up.move} />
      <IconButton icon={ArrowDown} label={down.label} disabled={down.disabled} onPress={down.move} />
    </Stack>
  );
  const control = isReordering ? { trailing: arrows } : { onPress: () => navigation.navigate('RuleEditor', { rule }) };
  return (
    <Row title={useRuleLabel()(rule)} subtitle={conditions} {...(useMayChange() && control)}>
      <Text variant="secondary">→ {actions}</Text>
    </Row>
  );
}
