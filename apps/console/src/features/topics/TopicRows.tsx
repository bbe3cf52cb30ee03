import { Group, Text } from '@mantine/core';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import { Check } from 'lucide-react';
import { useParams } from 'react-router';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { categoryIcons } from './categoryIcons.ts';
import { TopicBadge } from './TopicBadge.tsx';

const isListed = ({ status, visibility }: Topic) => status === 'approved' && visibility === 'public';

export function TopicRows({ topics, page }: { topics: Topic[]; page: 'discover' | 'topics' }) {
  const t = useTopicWords();
  const { id } = useParams();
  return topics.map((topic) => (
    <Row
      key={topic.id}
      to={`/${page}/${topic.id}`}
      isCurrent={topic.id === id}
      leading={<IconTile icon={categoryIcons[topic.category]} />}
      title={topic.name}
      subtitle={
        <Text inherit lineClamp={2}>
          {topic.description}
        </Text>
      }
    >
      <Group gap={6} mt={2}>
        {(page === 'topics' || !isListed(topic)) && <TopicBadge topic={topic} />}
        {page === 'discover' && topic.isSubscribed && (
          <ToneBadge tone="accent" icon={Check}>
            {t('subscribed')}
          </ToneBadge>
        )}
        <Text size="xs" c="dimmed">
          {t('subscribers', { count: topic.subscriberCount })}
        </Text>
      </Group>
    </Row>
  ));
}
