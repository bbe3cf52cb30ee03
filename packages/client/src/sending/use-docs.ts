import type { getOpenApi, getReference } from '@multipush/contract/openapi';
import { samplesFor } from '@multipush/contract/samples';
import type { SendToken } from '@multipush/contract/tokens';
import { usePublicUrl } from '../server/use-server-info.ts';
import { maskedToken, useTokenSecret } from './use-tokens.ts';

// Tied to the routes by type alone, since importing them would bundle the OpenAPI generator.
const REFERENCE_PATH: typeof getReference.path = '/docs';
const OPENAPI_PATH: typeof getOpenApi.path = '/api/openapi.json';

/** Each sample's `code` shows the token masked. Its `toCopy` holds the real one, once that has loaded. */
export function useDocs(token: SendToken) {
  const url = usePublicUrl();
  const secret = useTokenSecret(token).data;
  const real = secret ? samplesFor({ url, token: secret }) : [];
  const masked = samplesFor({ url, token: maskedToken(token) });
  return {
    samples: masked.map((sample, index) => ({ ...sample, toCopy: real[index]?.code })),
    referenceUrl: url + REFERENCE_PATH,
    openApiUrl: url + OPENAPI_PATH,
  };
}

export type ShownSample = ReturnType<typeof useDocs>['samples'][number];
