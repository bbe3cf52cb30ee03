/**
 * For what other people change: approvals, subscribers, reads. Announcing each to everyone who might be looking
 * would never let a large topic's screens rest, so an open screen asks again.
 */
export const POLLED = { refetchInterval: 10_000 };
