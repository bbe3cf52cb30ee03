import { z } from 'zod';

// Otherwise zod tries `eval` with the first schema, and the content policy reports a violation.
z.config({ jitless: true });
