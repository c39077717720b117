import type { Notice } from '@tripspan/core';
import type { Situation } from '../situation.ts';
import { languageOf } from './language.ts';

/** A name may be 2 kB of combining marks. Two of this length still fit a push's 4,096 bytes. */
const NAME_CODE_POINTS = 256;

function clip(name: string): string {
  const codePoints = [...name];
  return codePoints.length > NAME_CODE_POINTS
    ? `${codePoints.slice(0, NAME_CODE_POINTS).join('')}…`
    : name;
}

/** What the placeholders of a notice's messages stand for. */
export function valuesOf({ group, recipient, aboutName }: Situation) {
  const { say, day, span } = languageOf(recipient.locale);
  const { confirmedStart: start, confirmedEnd: end, answerBy } = group;
  return {
    trip: clip(group.name),
    person: aboutName ? clip(aboutName) : say('someone'),
    dates: start && end ? span({ start, end }) : '',
    day: answerBy ? day(answerBy) : '',
  };
}

export function wordNotice(situation: Situation): Notice {
  const { type, group, recipient } = situation;
  const values = valuesOf(situation);
  return {
    type,
    groupId: group.id,
    title: values.trip,
    body: languageOf(recipient.locale).say(type, values),
  };
}
