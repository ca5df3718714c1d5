import { sentRecordSchema, type PersonalRecord, type RequestOf } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { toast } from '../../store/toasts';
import { toastError } from '../errorText';
import { i18n } from '../i18n';
import { queueWrite } from '../outbox/outbox';
import { describeRecord } from './describeRecord';

export function newRecordIdentity(): Pick<PersonalRecord, 'id' | 'createdAt' | 'generation'> {
  return { id: randomUUID(), createdAt: new Date().toISOString(), generation: 0 };
}

/** Adds or replaces a record. It resolves once the write is on the device. */
export async function saveRecord(record: RequestOf<'saveRecord'>['body']): Promise<void> {
  const body = sentRecordSchema.parse(record);
  await queueWrite(
    'saveRecord',
    { params: { recordId: body.id }, body },
    { key: `record:${body.id}`, ...describeRecord(body) },
  );
}

function queueDeletion(record: PersonalRecord): Promise<void> {
  return queueWrite(
    'deleteRecord',
    { params: { recordId: record.id }, query: { generation: record.generation } },
    { key: `record:${record.id}`, label: i18n.t('records:deletionOf', describeRecord(record)) },
  );
}

/** Runs a deletion and offers to undo it, or shows why it failed. Resolves to whether it worked. */
export async function deleteWithUndo(
  remove: () => Promise<unknown>,
  restore: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await remove();
  } catch (error) {
    toastError(error);
    return false;
  }
  toast.success(i18n.t('deleted'), {
    label: i18n.t('undo'),
    onPress: () => restore().catch(toastError),
  });
  return true;
}

export function deleteRecords(...records: PersonalRecord[]): Promise<boolean> {
  const restore = (record: PersonalRecord): Promise<void> =>
    saveRecord({ ...record, generation: record.generation + 1 });
  return deleteWithUndo(
    () => Promise.all(records.map(queueDeletion)),
    () => Promise.all(records.map(restore)),
  );
}
