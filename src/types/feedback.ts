import { z } from 'zod';

export const MESSAGE_LIMIT = 2000;
export const CATEGORIES = ['bug', 'question', 'idea'] as const;

/** Counts an emoji once, which `length` does not. */
export const countCharacters = (text: string) => [...text].length;

export const messageBodySchema = z
  .string()
  .refine(text => text.trim() !== '', 'empty')
  .refine(text => countCharacters(text) <= MESSAGE_LIMIT, 'too-long');

/** The body of `POST /feedback`, for the app and the server alike. */
export const feedbackSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  category: z.enum(CATEGORIES),
  body: messageBodySchema,
  createdAt: z.iso.datetime({ offset: true }),
  deviceInfo: z.string().max(500).optional(),
});

export type Feedback = z.infer<typeof feedbackSchema>;
export type Category = Feedback['category'];
