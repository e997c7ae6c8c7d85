import { draftResetSchema } from '@boothwalk/shared/domain/deskApi';
import { draftEditSchema } from '@boothwalk/shared/domain/draft';
import * as z from 'zod';
import type { RoutePlugin } from './route.types';

const MAX_EDITS = 2000;
const editsSchema = z.object({
  edits: z.array(draftEditSchema).max(MAX_EDITS),
});

export const registerDraftRoutes: RoutePlugin = async (
  app,
  { services: { drafts } },
) => {
  app.get('/draft', { schema: { summary: 'The draft' } }, () =>
    drafts.getDraft(),
  );

  app.post(
    '/draft/edits',
    {
      schema: {
        summary: 'Apply all of these edits, or none',
        body: editsSchema,
      },
    },
    request => drafts.applyEdits(request.body.edits),
  );

  app.get(
    '/draft/review',
    { schema: { summary: 'What publishing would change' } },
    () => drafts.reviewDraft(),
  );

  app.post(
    '/draft/reset',
    { schema: { summary: 'Start the draft over', body: draftResetSchema } },
    request => drafts.resetDraft(request.body),
  );
};
