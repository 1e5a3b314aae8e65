import {randomInt} from 'node:crypto';
import {INVITE_CODE_LENGTH} from '@pawtally/records';

// Without the look-alikes 0, O, 1, I and L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const PATTERN = new RegExp(`^[${ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export const generateInviteCode = () =>
  Array.from(
    {length: INVITE_CODE_LENGTH},
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

export const isInviteCode = text => PATTERN.test(text);
