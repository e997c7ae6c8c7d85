import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_LIMITS,
  importOptionsSchema,
  SHEET_KINDS,
  SHEETS,
  type ImportOptions,
} from '@boothwalk/shared/domain/deskApi';
import multipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { createCsvTemplate, exportWorkbook } from '../services/export.service';
import type { SheetFile } from '../services/import';
import type { RoutePlugin } from './route.types';

const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const params = z.object({ jobId: z.string() });

function sendDownload(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  body: Buffer | string,
): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(body);
}

export const registerSheetRoutes: RoutePlugin = async (
  app,
  { services: { importJobs, drafts } },
) => {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: {
      fileSize: IMPORT_LIMITS.fileBytes,
      files: IMPORT_LIMITS.files,
      fields: 1,
      fieldSize: IMPORT_LIMITS.fileBytes,
    },
  });

  function parseOptions(json: unknown): ImportOptions {
    try {
      return importOptionsSchema.parse(JSON.parse(String(json)));
    } catch {
      throw app.httpErrors.badRequest(
        'The "options" field does not match its schema',
      );
    }
  }

  app.post(
    '/imports',
    { schema: { summary: 'Preview an import of uploaded sheets' } },
    async request => {
      const files: SheetFile[] = [];
      let options: ImportOptions = {};
      for await (const part of request.parts()) {
        if (part.type === 'field') {
          options = parseOptions(part.value);
        } else {
          files.push({ name: part.filename, bytes: await part.toBuffer() });
          if (part.file.truncated) {
            throw app.httpErrors.payloadTooLarge(FILE_TOO_LARGE_MESSAGE);
          }
        }
      }
      if (files.length === 0) {
        throw app.httpErrors.badRequest('Choose at least one file.');
      }
      return importJobs.startJob(request.username, files, options);
    },
  );

  app.get(
    '/imports/:jobId',
    { schema: { summary: 'An import’s progress or preview', params } },
    request => importJobs.getJob(request.username, request.params.jobId),
  );

  app.post(
    '/imports/:jobId/apply',
    { schema: { summary: 'Put a previewed import into the draft', params } },
    request => importJobs.applyJob(request.username, request.params.jobId),
  );

  app.get(
    '/export.xlsx',
    { schema: { summary: 'The draft as a workbook' } },
    async (_request, reply) =>
      sendDownload(
        reply,
        'boothwalk.xlsx',
        WORKBOOK_TYPE,
        await exportWorkbook(drafts.getDraft().content),
      ),
  );

  app.get(
    '/template.xlsx',
    { schema: { summary: 'An empty workbook with every sheet' } },
    async (_request, reply) =>
      sendDownload(
        reply,
        'boothwalk-template.xlsx',
        WORKBOOK_TYPE,
        await exportWorkbook(null),
      ),
  );

  const templateParams = z.object({ kind: z.enum(SHEET_KINDS) });
  app.get(
    '/templates/:kind',
    { schema: { summary: 'One empty sheet as CSV', params: templateParams } },
    (request, reply) => {
      const { kind } = request.params;
      const fileName = `${SHEETS[kind].names[0].toLowerCase().replace(' ', '-')}.csv`;
      return sendDownload(
        reply,
        fileName,
        'text/csv; charset=utf-8',
        `\ufeff${createCsvTemplate(kind)}`,
      );
    },
  );
};
