import { Box, Group, Stack, Text } from '@mantine/core';
import { useAlertStats } from '@multipush/client/teams/use-alert-stats';
import { useTeamWords } from '@multipush/client/teams/words';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

const BAR_HEIGHT = 72;

export function AlertStats() {
  const t = useTeamWords();
  return (
    <QueryState query={useAlertStats()}>
      {({ figures, weeks, noisiest }) => (
        <>
          <Section title={t('alertStats')} hint={t('mediansHint')}>
            <Group gap="sm">
              {figures.map(({ label, value }) => (
                <Stack key={label} role="group" aria-label={label} gap={0} flex="auto">
                  <Text size="sm" c="dimmed">
                    {label}
                  </Text>
                  <Text size="lg" fw={700}>
                    {value}
                  </Text>
                </Stack>
              ))}
            </Group>
            <Group grow align="end" gap={4} wrap="nowrap">
              {weeks.map(({ date, label, alerts, share, description }) => (
                <Stack key={date} role="img" aria-label={description} align="center" gap={4}>
                  <Text size="xs" fw={600}>
                    {alerts}
                  </Text>
                  <Box
                    w="60%"
                    maw={32}
                    h={Math.max(2, share * BAR_HEIGHT)}
                    bdrs={4}
                    bg={alerts ? 'var(--accent)' : 'var(--border)'}
                  />
                  <Text size="xs" c="dimmed" style={{ whiteSpace: 'nowrap' }}>
                    {label}
                  </Text>
                </Stack>
              ))}
            </Group>
          </Section>
          {noisiest.length > 0 && (
            <Section flush title={t('noisiest')}>
              {noisiest.map(({ key, title, messageId, alerts }) => (
                <Row
                  key={messageId}
                  to={`/log/${messageId}`}
                  title={title}
                  subtitle={key}
                  trailing={<ToneBadge>×{alerts}</ToneBadge>}
                />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryState>
  );
}
