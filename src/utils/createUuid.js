import {v4 as uuidV4} from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createUuid(getRandomBytes) {
  return uuidV4({random: getRandomBytes(UUID_BYTE_COUNT)});
}
