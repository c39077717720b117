import { customAlphabet } from 'nanoid';

/** 71 random bits. Ids are short because a large snapshot is full of them. */
export const newId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  12,
);
