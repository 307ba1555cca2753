import { z } from 'zod';

// The content security policy forbids the `Function` constructor that zod would otherwise probe.
z.config({ jitless: true });
