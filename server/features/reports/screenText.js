import { insertReport, wasFiltered } from './queries.js';
import { isOffensive } from './wordFilter.js';

/** Passes public text through the word filter, which tells the moderators once and refuses nothing. */
export async function screenText(tx, { targetType, targetId, authorId, texts, now }) {
  const evidence = texts.filter(Boolean).join('\n');
  if (!isOffensive(evidence) || (await wasFiltered(tx, { targetId, evidence }))) return;
  await insertReport(tx, { targetType, targetId, authorId, evidence, now });
}
