import type { Catalog } from './en.ts';

/** Model-translated from English. */
export const de: Catalog = {
  someone: 'Jemand',

  confirmed: 'Der Termin steht: {dates}.',
  reopened: 'Der Termin ist wieder offen. Prüfe, ob deine Tage noch stimmen.',
  joined: '{person} ist der Reise beigetreten.',
  ownership: 'Du organisierst jetzt diese Reise.',
  nudge: 'Die anderen warten auf dich. Streiche die Tage, an denen du nicht kannst.',
  reminder: 'Bitte antworte bis {day}. Streiche die Tage, an denen du nicht kannst.',
  all_answered: 'Alle haben geantwortet. Zeit, den Termin zu wählen.',
  dropped_out: '{person} kann nicht mehr mitkommen: {dates}.',

  confirmedSubject: '{trip} steht fest: {dates}',
  reopenedSubject: '{trip}: Der Termin ist wieder offen',
  nudgeSubject: '{trip}: Wann kannst du?',
  reminderSubject: '{trip}: Bitte antworte bis {day}',
  calendarAttached: 'Öffne die angehängte Datei, um die Reise in deinen Kalender einzutragen.',
  openTrip: 'Reise öffnen',
  whyThisMail: 'Du bekommst diese E-Mail, weil du auf Tripspan zu dieser Reise gehörst.',
  turnOff: 'Diese E-Mails im Profil abschalten',

  codeSubject: '{code} ist dein Tripspan-Code',
  codeHeading: 'Dein Anmeldecode',
  codeBody: 'Gib ihn innerhalb von {minutes} Minuten in Tripspan ein. Er gilt nur einmal.',
  codeNotYou:
    'Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren. Gib ihn an niemanden weiter.',
};
