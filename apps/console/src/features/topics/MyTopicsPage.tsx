import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useOwnTopics } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { Megaphone, Plus } from 'lucide-react';
import { QueryState } from '../../ui/QueryState.tsx';
import { Split } from '../../ui/Split.tsx';
import { TopicDialog } from './TopicDialog.tsx';
import { TopicPane } from './TopicPane.tsx';
import { TopicRows } from './TopicRows.tsx';

export function MyTopicsPage() {
  const t = useOwnerWords();
  const [isCreating, creating] = useDisclosure();
  return (
    <>
      <Split
        title={useTopicWords()('mine')}
        actions={
          <Button variant="light" px="md" leftSection={<Plus size={16} />} onClick={creating.open}>
            {t('newTopic')}
          </Button>
        }
        list={
          <QueryState query={useOwnTopics()} empty={{ icon: Megaphone, title: t('noTopics'), hint: t('noTopicsHint') }}>
            {(topics) => <TopicRows topics={topics} page="topics" />}
          </QueryState>
        }
      >
        <TopicPane />
      </Split>
      {isCreating && <TopicDialog onClose={creating.close} />}
    </>
  );
}
