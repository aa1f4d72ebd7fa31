import { orNotFound, Refusal } from '../../http/refusal.js';
import { insertReport, restateReport } from './queries.js';
import { findTarget } from './targets.js';

export async function fileReport(tx, { diner, body, now }) {
  const { authorId, ...evidence } = orNotFound(await findTarget(tx, body));
  if (authorId === diner.id) throw new Refusal('reports:own_content');

  const report = { ...body, reporterId: diner.id, authorId, evidence, now };
  return (await restateReport(tx, report)) ?? insertReport(tx, report);
}
