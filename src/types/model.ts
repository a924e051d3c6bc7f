import { MAX_STRENGTH } from 'likeness-engine';
import { z } from 'zod';
import { FREE_SAVES } from '../config/limits';
import { CATEGORIES, feedbackSchema } from './feedback';

const moment = z.iso.datetime({ offset: true });

const faceSchema = z.object({
  id: z.string(),
  index: z.int().positive(),
  box: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  confidence: z.number(),
  strength: z.int().min(0).max(MAX_STRENGTH),
  isRestored: z.boolean(),
});

export const projectSchema = z.object({
  id: z.string(),
  sourceAssetId: z.string(),
  createdAt: moment,
  lastOpenedAt: moment,
  width: z.int().positive(),
  height: z.int().positive(),
  isMonochrome: z.boolean(),
  /** Of the pixels in which the faces were found. */
  fingerprint: z.string(),
  faces: z.array(faceSchema).min(1),
});

export const saveRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  savedAt: moment,
  assetId: z.string(),
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  purchaseId: z.string().nullable(),
  purchasedAt: moment.nullable(),
  lastVerifiedAt: moment.nullable(),
});

export const countersSchema = z.object({ freeSavesUsed: z.int().min(0).max(FREE_SAVES) });

export const settingsSchema = z.object({ largeText: z.boolean(), haptics: z.boolean() });

export const outboxMessageSchema = feedbackSchema.extend({
  status: z.enum(['queued', 'sent', 'failed']),
  attempts: z.int().min(0),
});

export const draftSchema = z.object({
  category: z.enum(CATEGORIES),
  body: z.string(),
  withDeviceInfo: z.boolean(),
});

export type Face = z.infer<typeof faceSchema>;
export type Project = z.infer<typeof projectSchema>;
export type SaveRecord = z.infer<typeof saveRecordSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Counters = z.infer<typeof countersSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
export type Draft = z.infer<typeof draftSchema>;
