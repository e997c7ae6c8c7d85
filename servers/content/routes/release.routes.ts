import { formatTimestamp } from '@boothwalk/shared/domain';
import type { LiveState } from '@boothwalk/shared/domain/deskApi';
import { liveRequestSchema } from '@boothwalk/shared/domain/draft';
import * as z from 'zod';
import type { RoutePlugin } from './route.types';

const params = z.object({ version: z.coerce.number().int() });

export const registerReleaseRoutes: RoutePlugin = async (
  app,
  { config, services },
) => {
  const { publisher, liveChanges, clock } = services;

  app.get(
    '/live',
    { schema: { summary: 'What visitors see' } },
    (): LiveState => {
      const { content, bundle } = publisher.getLiveRelease();
      return {
        content,
        publishedAt: bundle.publishedAt,
        now: formatTimestamp(clock.getTime()),
        guideUrl: config.content.url,
      };
    },
  );

  app.post(
    '/live/changes',
    {
      schema: {
        summary: 'Publish one change at once',
        body: liveRequestSchema,
      },
    },
    request => liveChanges.publishChange(request.body, request.username),
  );

  app.get(
    '/releases',
    { schema: { summary: 'The history, newest first' } },
    () => publisher.listHistory(),
  );

  app.post(
    '/releases',
    {
      schema: {
        summary: 'Publish the draft',
        body: z.object({ revision: z.int() }),
      },
    },
    request => publisher.publishDraft(request.body.revision, request.username),
  );

  app.post(
    '/releases/:version/restore',
    { schema: { summary: 'Publish an earlier release again', params } },
    request =>
      publisher.restoreRelease(request.params.version, request.username),
  );

  app.post(
    '/releases/:version/undo',
    { schema: { summary: 'Undo one live change', params } },
    request => liveChanges.undoChange(request.params.version, request.username),
  );
};
