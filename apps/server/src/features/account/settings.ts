import { z } from 'zod';

export const AccountSettings = z.object({});
