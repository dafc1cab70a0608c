import { z } from 'zod';

/** Milliseconds since the epoch. */
const queuedAtSchema = z.number();

/** The record that LaunchActionQueue.swift and LaunchActionQueue.kt store. */
export const launchActionSchema = z.discriminatedUnion('type', [
  // Any app or web page can send a link. Only a voice assistant or the Shortcuts app can send a
  // shortcut, so only a shortcut may save a card.
  z.object({ type: z.enum(['link', 'shortcut']), queuedAt: queuedAtSchema, url: z.string() }),
  z.object({
    type: z.literal('files'),
    queuedAt: queuedAtSchema,
    /** In the action's directory, each file is named by its index. */
    files: z.array(z.object({ name: z.string(), mimeType: z.string() })),
  }),
  z.object({ type: z.literal('tooManyFiles'), queuedAt: queuedAtSchema, maxFileCount: z.number() }),
]);

export type LaunchAction = z.infer<typeof launchActionSchema>;
