import { z } from 'zod';

const span = z.object({
  text: z.string(),
  bold: z.literal(true).optional(),
  italic: z.literal(true).optional(),
  underline: z.literal(true).optional(),
});

const block = z.object({
  type: z.enum(['paragraph', 'heading', 'subheading', 'bullet', 'numbered']),
  spans: z.array(span),
});

/** A letter is stored as these blocks and drawn from them, never as markup. */
export const letterDocument = z.array(block);
export type LetterDocument = z.infer<typeof letterDocument>;
