import { availableParallelism } from 'node:os';

/** Each runs whole servers, and a stock PostgreSQL admits 100 connections. */
export const workers = Math.min(availableParallelism(), 3);
