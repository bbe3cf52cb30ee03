import { Box, Group, Text } from '@mantine/core';
import { useTopicWords } from '@multipush/client/topics/words';
import { isListed, type Topic } from '@multipush/contract/topics';
import { CalendarClock, Users } from 'lucide-react';
import { useLocation, useParams } from 'react-router';
import { Fact } from '../../ui/Fact.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { categoryIcons } from './categoryIcons.ts';
import { SubscribeToggle } from './Subscribe.tsx';
import { EditBadge, TopicBadge } from './TopicBadge.tsx';

type Page = 'discover' | 'topics';

const ROOM_FOR_TOGGLE = { mih: 26, pe: 100 };

export const TopicRows = ({ topics, page }: { topics: Topic[]; page: Page }) =>
  topics.map((topic) => <TopicRow key={topic.id} topic={topic} page={page} />);

/** The toggle lies over the link, as a screen reader cannot reach a control inside another. */
function TopicRow({ topic, page }: { topic: Topic; page: Page }) {
  const t = useTopicWords();
  const isCurrent = useParams().id === topic.id;
  const { search } = useLocation();
  const hasToggle = page === 'discover';
  return (
    <Box pos="relative" style={{ borderBottom: 'var(--hairline)' }}>
      <Row
        to={{ pathname: `/${page}/${topic.id}`, search }}
        isCurrent={isCurrent}
        leading={<IconTile icon={categoryIcons[topic.category]} />}
        title={topic.name}
        subtitle={
          <Text inherit lineClamp={2}>
            {topic.description}
          </Text>
        }
      >
        {topic.scheduleNote && <Fact icon={CalendarClock} text={topic.scheduleNote} />}
        <Group gap={6} mt={2} {...(hasToggle && ROOM_FOR_TOGGLE)}>
          {(page === 'topics' || !isListed(topic)) && <TopicBadge topic={topic} />}
          {page === 'topics' && topic.edit && <EditBadge edit={topic.edit} />}
          <Fact icon={Users} text={t('subscribers', { count: topic.subscriberCount })} />
        </Group>
      </Row>
      {hasToggle && <SubscribeToggle topic={topic} pos="absolute" right={16} bottom={10} />}
    </Box>
  );
}
