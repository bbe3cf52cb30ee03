import { Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useUnreadCount } from '@multipush/client/inbox/context';
import type { ReactNode } from 'react';
import classes from './layout.module.css';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** Also names the browser's tab, with the unread count in front. */
export function PageHeader({ title, actions }: HeaderProps) {
  const unread = useUnreadCount();
  useDocumentTitle(`${unread > 0 ? `(${unread}) ` : ''}${title} · Multipush`);
  return (
    <div className={classes.bar}>
      <Title size="h2">{title}</Title>
      <Group gap="xs" ms="auto">
        {actions}
      </Group>
    </div>
  );
}

/** A page of one column. For a list beside its detail, see `Split`. */
export function Page({ wide, children, ...header }: HeaderProps & { wide?: boolean; children?: ReactNode }) {
  return (
    <>
      <PageHeader {...header} />
      <div className={classes.content}>
        <Stack gap="xl" maw={wide ? 1120 : 760} mx="auto">
          {children}
        </Stack>
      </div>
    </>
  );
}
