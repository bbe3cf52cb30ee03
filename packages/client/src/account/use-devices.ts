import { type Device, listDevices, removeDevice } from '@multipush/contract/devices';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';

const currentFirst = ({ items }: { items: Device[] }) =>
  [...items].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));

export const useDevices = () => useRouteQuery('devices', listDevices, {}, { select: currentFirst });

export const useRemoveDevice = () => useRouteMutation(removeDevice, { refreshes: ['devices'] });
