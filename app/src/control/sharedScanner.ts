import { Scanner } from '@eavelight/controller';
import { memoizeByIdentity } from '@eavelight/core';
import type { BleCentral } from '@eavelight/mesh';

/** Screens and the background task share one scanner, because a phone runs one scan at a time. */
export const getScanner = memoizeByIdentity((central: BleCentral) => new Scanner(central));
