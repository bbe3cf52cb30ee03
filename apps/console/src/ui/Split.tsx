import { Group, Stack, Title } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { IconButton } from './IconButton.tsx';
import classes from './layout.module.css';
import { PageHeader } from './Page.tsx';

interface Props {
  title: string;
  actions?: ReactNode;
  filters?: ReactNode;
  list: ReactNode;
  footer?: ReactNode;
  /** A `Detail`, or what stands in for one. */
  children: ReactNode;
}

/** A list beside its detail, for a route that ends in `:id?`. A narrow window shows one of them at a time. */
export function Split({ title, actions, filters, list, footer, children }: Props) {
  return (
    <div className={classes.split} data-open={Boolean(useParams().id && children)}>
      <div className={classes.list}>
        <PageHeader title={title} actions={actions} />
        {filters && <div className={classes.filters}>{filters}</div>}
        <div className={classes.rows}>{list}</div>
        {footer}
      </div>
      <div className={classes.detail}>{children}</div>
    </div>
  );
}

interface DetailProps {
  title?: string;
  actions?: ReactNode;
  /** For a letter, as against groups of settings. */
  onSurface?: boolean;
  /** The part that scrolls. */
  contentRef?: Ref<HTMLDivElement>;
  children: ReactNode;
}

export function Detail({ title, actions, onSurface, contentRef, children }: DetailProps) {
  const common = useCommonWords();
  const navigate = useNavigate();
  const { search } = useLocation();
  const back = () => navigate({ pathname: '..', search }, { relative: 'path' });
  return (
    <>
      <div className={classes.bar}>
        <IconButton className={classes.back} icon={ArrowLeft} label={common('back')} onClick={back} />
        {title && (
          <Title order={2} size="h3" lineClamp={2} maw="max(184px, 100% - 200px)">
            {title}
          </Title>
        )}
        <Group gap="xs" ms="auto">
          {actions}
        </Group>
      </div>
      <div ref={contentRef} className={classes.content} data-surface={onSurface} tabIndex={0}>
        <Stack gap="xl" maw={760} mx="auto">
          {children}
        </Stack>
      </div>
    </>
  );
}
