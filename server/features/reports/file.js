import { orNotFound, Refusal } from '../../http/refusal.js';
import { copyPhotos, findTarget, insertReport, restateReport, satAtTableOf } from './queries.js';

export async function fileReport(tx, { diner, body, now }) {
  const { targetType, targetId, authorId, text } = orNotFound(await findTarget(tx, body));
  if (authorId === diner.id) throw new Refusal('reports:own_content');
  if (targetType === 'message') orNotFound(await satAtTableOf(tx, targetId, diner.id));
  if (targetType === 'review') await copyPhotos(tx, targetId);

  const report = { ...body, reporterId: diner.id, authorId, evidence: text, now };
  return (await restateReport(tx, report)) ?? insertReport(tx, report);
}
