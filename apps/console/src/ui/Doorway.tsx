import { Anchor, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { languageNames, useLanguage } from '@multipush/client/i18n/words';
import type { ReactNode } from 'react';
import { changeSettings } from '../state/settings.ts';
import { logoUrl } from './Logo.tsx';

interface Props {
  title: string;
  hint: string;
  wide?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A page that stands before the console, without its rail. */
export function Doorway({ title, hint, wide, footer, children }: Props) {
  const language = useLanguage() === 'en' ? 'zh' : 'en';
  useDocumentTitle(title);
  return (
    <Stack component="main" gap="xl" justify="center" mih="100dvh" maw={wide ? 760 : 460} mx="auto" p="lg">
      <Stack gap="xs" align="center" ta="center" style={{ textWrap: 'balance' }}>
        <img src={logoUrl} alt="" width={52} height={52} />
        <Title mt="md">{title}</Title>
        <Text c="dimmed">{hint}</Text>
      </Stack>
      <Paper withBorder p={{ base: 'lg', sm: 'xxl' }}>
        {children}
      </Paper>
      <Group justify="center" gap="xl">
        {footer}
        <Anchor component="button" size="sm" py="xs" lang={language} onClick={() => changeSettings({ language })}>
          {languageNames[language]}
        </Anchor>
      </Group>
    </Stack>
  );
}
