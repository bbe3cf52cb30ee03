import { Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';
import classes from './Row.module.css';

interface Props {
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  to?: To;
  isCurrent?: boolean;
  onClick?: () => void;
}

export function Row({ leading, title, subtitle, trailing, children, to, isCurrent, onClick }: Props) {
  const row = {
    className: classes.row,
    'aria-current': isCurrent || undefined,
    children: (
      <>
        {leading}
        <div className={classes.words}>
          <div className={classes.title}>{title}</div>
          {subtitle && (
            <Text component="div" size="sm" c="dimmed">
              {subtitle}
            </Text>
          )}
          {children}
        </div>
        {trailing && <div className={classes.trailing}>{trailing}</div>}
      </>
    ),
  };
  if (to) return <Link to={to} onClick={onClick} {...row} />;
  return onClick ? <UnstyledButton onClick={onClick} {...row} /> : <div {...row} />;
}

/** Heads a group of rows in a list. */
export function RowHeading({ children }: { children: string }) {
  return <h2 className={classes.heading}>{children}</h2>;
}
