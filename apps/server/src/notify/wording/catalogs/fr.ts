import type { Catalog } from './en.ts';

/** Model-translated from English. */
export const fr: Catalog = {
  someone: 'Quelqu’un',

  confirmed: 'Les dates sont fixées : {dates}.',
  reopened: 'Les dates sont de nouveau ouvertes. Vérifiez que vos jours sont toujours bons.',
  joined: '{person} a rejoint le voyage.',
  ownership: 'C’est maintenant vous qui organisez ce voyage.',
  nudge: 'Le groupe vous attend. Barrez les jours où vous ne pouvez pas partir.',
  reminder: 'Répondez au plus tard le {day}. Barrez les jours où vous ne pouvez pas partir.',
  all_answered: 'Tout le monde a répondu. Il est temps de choisir les dates.',
  dropped_out: '{person} ne peut plus venir : {dates}.',

  confirmedSubject: '{trip}, c’est confirmé : {dates}',
  reopenedSubject: '{trip} : les dates sont de nouveau ouvertes',
  nudgeSubject: '{trip} : quand pouvez-vous partir ?',
  reminderSubject: '{trip} : répondez au plus tard le {day}',
  calendarAttached: 'Ouvrez la pièce jointe pour ajouter le voyage à votre calendrier.',
  openTrip: 'Ouvrir le voyage',
  whyThisMail: 'Vous recevez cet e-mail parce que vous participez à ce voyage sur Tripspan.',
  turnOff: 'Désactiver ces e-mails dans votre profil',

  codeSubject: '{code} est votre code Tripspan',
  codeHeading: 'Votre code de connexion',
  codeBody: 'Saisissez-le dans Tripspan d’ici {minutes} minutes. Il ne sert qu’une fois.',
  codeNotYou:
    'Si vous n’avez pas demandé ce code, vous pouvez ignorer cet e-mail. Ne le communiquez à personne.',
};
