#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// The repository's tsconfig.json extends Expo's, which a gateway does not install.
register({ tsconfig: false });
await import('../src/cli/main.ts');
