import { Stack, Tabs } from '@mantine/core';
import type { ComponentType } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Count } from './Count.tsx';
import { Page } from './Page.tsx';

interface Tab<Name> {
  name: Name;
  Panel: ComponentType;
  count?: number;
}

interface Props<Name> {
  title: string;
  /** Its route goes on with `/:tab?`. */
  path: string;
  tabs: readonly [Tab<Name>, ...Tab<Name>[]];
  labelOf: (name: Name) => string;
}

export function TabbedPage<Name extends string>({ title, path, tabs, labelOf }: Props<Name>) {
  const navigate = useNavigate();
  const { tab } = useParams();
  const current = tabs.find(({ name }) => name === tab) ?? tabs[0];
  return (
    <Page title={title}>
      <Tabs value={current.name} onChange={(name) => navigate(`${path}/${name}`)}>
        <Tabs.List mb="lg">
          {tabs.map(({ name, count }) => (
            <Tabs.Tab
              key={name}
              value={name}
              px={{ base: 'sm', xs: 'md' }}
              rightSection={count ? <Count value={count} /> : null}
            >
              {labelOf(name)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={current.name}>
          <Stack gap="lg">
            <current.Panel />
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
