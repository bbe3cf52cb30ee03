import { z } from 'zod';

export const BindingSettings = z.object({});
