import {z} from 'zod';
import type {EndpointTable} from '../endpoint';

const overviewSchema = z.object({
  pendingQuestionCountsByStageId: z.record(z.string(), z.number()),
  openReportCount: z.number(),
  ticketCount: z.number(),
  checkedInCount: z.number(),
});

export type Overview = z.infer<typeof overviewSchema>;

export const statusEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once the database answers.',
    response: z.object({status: z.literal('ok')}),
  },
  getOverview: {
    method: 'GET',
    path: '/overview',
    access: 'editor',
    summary: 'Returns the counts on the editor console.',
    response: overviewSchema,
  },
} as const satisfies EndpointTable;
