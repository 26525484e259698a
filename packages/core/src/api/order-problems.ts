import { z } from 'zod';
import { DAY } from '../rules/time';
import { id, instant, text } from './fields';

export const PROBLEM_KINDS = ['missing', 'wrong', 'damaged', 'late', 'other'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export const PROBLEM_REPORT_DAYS = 7;
export const MAX_PROBLEM_LENGTH = 500;
const MAX_PROBLEM_LINES = 100;

/** While an order is open, and for some days after it has closed. */
export const mayReportProblem = (closedAt: number | null, now: number) =>
  closedAt === null || now - closedAt <= PROBLEM_REPORT_DAYS * DAY;

export const problemReportSchema = z.object({
  kind: z.enum(PROBLEM_KINDS, 'Choose what went wrong'),
  lineIds: z.array(id).max(MAX_PROBLEM_LINES).default([]),
  text: text(MAX_PROBLEM_LENGTH).default(''),
});
export type ProblemReport = z.output<typeof problemReportSchema>;

/** What a customer reported about an order. */
export const orderProblemSchema = z.object({
  kind: z.enum(PROBLEM_KINDS),
  lineIds: z.array(z.string()),
  text: z.string(),
  createdAt: instant,
});
export type OrderProblem = z.output<typeof orderProblemSchema>;
