import type { DeliveryStatus } from '@multipush/contract/deliveries';
import type { AlertState, Priority } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import type { Letter } from '../channels/letter.ts';
import type { DeliveryCause, DeliveryWait } from '../db/tables.ts';
import type { FileRow } from '../files/describe.ts';
import type { Account } from './accounts.ts';

type Content = Omit<Letter, 'deliveryId' | 'language' | 'timeZone' | 'pageUrl' | 'files'>;

export const LOUDNESS: Record<Priority, number> = { low: 0, normal: 1, high: 2, urgent: 3 };

/** The migration that made `deliveries` a queue explains these columns. */
export interface Delivery {
  id: string;
  messageId: string;
  userId: string;
  /** In a team, the member whose channel it is. */
  recipientId?: string | null;
  targetId: string | null;
  alertId: string | null;
  channel: string;
  cause: DeliveryCause;
  status: DeliveryStatus;
  error: Reason | null;
  loudness: number;
  attempts: number;
  claim: number;
  isPage?: boolean;
  followsDefault?: boolean;
  isOutdated?: boolean;
  failingSince?: string | null;
  pushedDevices?: string[] | null;
}

export interface NewDelivery extends Omit<Delivery, 'attempts' | 'claim'> {
  instanceCode: string | null;
  note: Reason | null;
  waitsFor?: DeliveryWait;
  isNotice?: boolean;
  needsFollowUp?: boolean;
}

/** A delivery that this process may attempt, with all that the attempt needs. */
export interface Claim {
  delivery: Delivery;
  message: Content & { files?: FileRow[] | null; sourceId: string | null };
  /** The one whose target it is. */
  account: Account;
  /** The one that sent it, which differs if that is a team. */
  owner: Account;
  unread: number;
  /** Of the alert that it is a page of. */
  alertState?: AlertState | null;
}

/** A person's own id stands for their devices. A delivery to a member has it as its `targetId`. */
export const targetOf = ({ targetId, userId }: Pick<Delivery, 'targetId' | 'userId'>) => targetId ?? userId;
