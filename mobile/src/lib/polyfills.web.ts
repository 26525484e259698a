import { z } from 'zod';

// Zod tries `new Function` to compile its parsers, which the server's content policy forbids.
z.config({ jitless: true });
