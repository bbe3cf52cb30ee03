import { chooseTeam } from '@multipush/client/teams/acting';
import { Bot, Cable } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useWords } from './words.ts';

export function NextSteps() {
  const t = useWords();
  return (
    <Section flush title={t('next')}>
      <Row
        to="/channels"
        onClick={() => chooseTeam()}
        leading={<IconTile icon={Cable} />}
        title={t('channels')}
        subtitle={t('channelsHint')}
      />
      <Row
        to="/tokens"
        onClick={() => chooseTeam()}
        leading={<IconTile icon={Bot} />}
        title={t('assistants')}
        subtitle={t('assistantsHint')}
      />
    </Section>
  );
}
