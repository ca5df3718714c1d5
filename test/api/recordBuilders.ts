import { randomUUID } from 'node:crypto';
import { localDay, sentRecordSchema } from '@hanekumi/shared';

const builder =
  (defaults) =>
  (fields = {}) =>
    sentRecordSchema.parse({
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      generation: 0,
      ...defaults,
      ...fields,
    });

const date = localDay();

export const aRacket = builder({ type: 'racket', name: 'Main racket' });
export const aRestring = builder({ type: 'restring', stringName: 'BG66', tensionKg: 10.89, date });
export const aCost = builder({ type: 'cost', category: 'shuttle', amountYen: 1000, date });
export const aMatch = builder({
  type: 'match',
  kind: 'doubles',
  partner: 'Aiko',
  opponents: 'Ken / Mari',
  scores: [[21, 15]],
  date,
});

export const saveRequest = (record) => ({ params: { recordId: record.id }, body: record });
export const deleteRequest = ({ id, generation }) => ({
  params: { recordId: id },
  query: { generation },
});

export async function saveRecords({ api }, ...records) {
  for (const record of records) await api.saveRecord(saveRequest(record));
}
