import { nanoid } from 'nanoid';
import type { Id } from '#features/model/domain';

/** 72 random bits. On Hermes a table lookup is 5 times faster than with nanoid's default of 21. */
const ID_LENGTH = 12;

export function createRecordId(): Id {
  return nanoid(ID_LENGTH);
}
