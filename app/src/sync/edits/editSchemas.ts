import { z } from 'zod';

import type { Edit, QueuedEdit, RejectionCode, SyncNotice } from './edit';

const editKindSchema = z.object({ kind: z.string() });
/** The server validates the fields of an edit, and its rejection reaches the user as a notice. */
const editSchema = z.custom<Edit>((edit) => editKindSchema.safeParse(edit).success);

const sharedFields = {
  id: z.string(),
  networkId: z.string().nullable(),
  edit: editSchema,
  subjectName: z.string().nullable(),
};

export const queuedEditSchema: z.ZodType<QueuedEdit> = z.object({
  ...sharedFields,
  position: z.number(),
  createdAt: z.string(),
  isAcknowledged: z.boolean(),
});

export const noticeSchema: z.ZodType<SyncNotice> = z.object({
  ...sharedFields,
  code: z.custom<RejectionCode>((code) => typeof code === 'string'),
  message: z.string(),
  dependents: z.array(editSchema),
  rejectedAt: z.string(),
});
