import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Schemas } from '@/api/types';

import { type Member, signInMember } from './api';
import { getDatabaseUrl, ROOT_DIRECTORY } from './environment';

/** Grants the role with the operator's command, and returns the member signed in anew. */
export async function grantModeratorRole({ email, password }: Member): Promise<Member> {
  const app = `dev.__main__:create_development_app(${JSON.stringify(getDatabaseUrl())})`;
  const command = ['flask', '--app', app, 'moderators', 'grant', email];
  await promisify(execFile)('poetry', ['-C', 'server', 'run', ...command], { cwd: ROOT_DIRECTORY });
  return signInMember(email, password);
}

/** Returns the path of the report's screen. */
export async function createReport(
  reporter: Member,
  report: Schemas['CreateReportRequest'],
): Promise<string> {
  const { data } = await reporter.api.post<Schemas['ReportReceipt']>('/reports', report);
  return `/moderation/reports/${data.id}`;
}
