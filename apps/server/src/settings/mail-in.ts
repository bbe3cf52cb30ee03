import { z } from 'zod';
import { Cidr } from '../outside/http/address-guard.ts';
import { setTogether } from '../outside/http/provider-settings.ts';
import { commaList } from './types.ts';

const NOT_A_PORT = 'must be a port number';

export const MailInSettings = z
  .object({
    MAIL_IN_PORT: z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(1, NOT_A_PORT).max(65_535, NOT_A_PORT).optional(),
    MAIL_IN_HOST: z.string().optional(),
    MAIL_IN_TRUSTED_CIDRS: commaList(Cidr).optional(),
    MAIL_IN_TLS_CERT: z.string().optional(),
    MAIL_IN_TLS_KEY: z.string().optional(),
  })
  .superRefine(setTogether(['MAIL_IN_TLS_CERT', 'MAIL_IN_TLS_KEY'], ['MAIL_IN_PORT']));
