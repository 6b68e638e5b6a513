import { sql, type Selectable } from 'kysely';
import { z } from 'zod';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { FeedbackTable } from '../../database/schema/settings';
import type { Translate } from '../../i18n/localization';
import { getCurrentInstant } from '../dates/calendarDates';
import type { AppServices, RegisterServices } from '../register/registerServices';
import { createRequiredTextSchema, parseInput } from '../validation/textSchemas';

export const FEEDBACK_TEXT_LIMIT = 2000;
export const MAX_RATING = 5;

export type Feedback = Selectable<FeedbackTable>;
export type FeedbackInput = Pick<Feedback, 'text' | 'rating'>;

export function createFeedbackSchema(t: Translate) {
  return z.object({
    text: createRequiredTextSchema(t, FEEDBACK_TEXT_LIMIT, t('settings.feedback.textRequired')),
    rating: z.int().min(1).max(MAX_RATING).nullable(),
  });
}

export async function saveFeedback(
  { database, clock, cryptography, localization }: RegisterServices,
  input: FeedbackInput,
): Promise<Feedback> {
  const feedback = {
    ...parseInput(createFeedbackSchema(localization.t), input),
    id: cryptography.createId(),
    createdAt: getCurrentInstant(clock),
  };
  await database.insertInto('feedback').values(feedback).execute();
  return feedback;
}

/** Hands the text to the share sheet. The app cannot know whether the user then sends it. */
export function shareFeedback({ shareSheet, localization }: AppServices, { text, rating }: FeedbackInput) {
  if (rating === null) return shareSheet.shareText(text);
  return shareSheet.shareText(
    localization.t('settings.feedback.textWithRating', { text, rating, maxRating: MAX_RATING }),
  );
}

/** Newest first. */
export function listFeedback(database: RegisterDatabase): Promise<Feedback[]> {
  return database
    .selectFrom('feedback')
    .selectAll()
    .orderBy(sql`rowid`, 'desc')
    .execute();
}
