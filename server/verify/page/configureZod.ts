import { z } from 'zod';

// Zod otherwise compiles each schema with eval, which the Content Security Policy forbids.
z.config({ jitless: true });
