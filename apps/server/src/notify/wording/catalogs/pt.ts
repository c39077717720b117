import type { Catalog } from './en.ts';

/** Model-translated from English. */
export const pt: Catalog = {
  someone: 'Alguém',

  confirmed: 'As datas estão definidas: {dates}.',
  reopened: 'As datas estão em aberto de novo. Confira se os seus dias continuam certos.',
  joined: '{person} entrou na viagem.',
  ownership: 'Agora é você quem organiza esta viagem.',
  nudge: 'O grupo está esperando por você. Risque os dias em que não pode ir.',
  reminder: 'Responda até {day}. Risque os dias em que não pode ir.',
  all_answered: 'Todos responderam. É hora de escolher as datas.',
  dropped_out: '{person} não pode mais ir: {dates}.',

  confirmedSubject: '{trip} já tem datas: {dates}',
  reopenedSubject: '{trip}: as datas estão em aberto de novo',
  nudgeSubject: '{trip}: quando você pode ir?',
  reminderSubject: '{trip}: responda até {day}',
  calendarAttached: 'Abra o anexo para adicionar a viagem ao seu calendário.',
  openTrip: 'Abrir a viagem',
  whyThisMail: 'Você recebe este e-mail porque faz parte desta viagem no Tripspan.',
  turnOff: 'Desative estes e-mails no seu perfil',

  codeSubject: '{code} é o seu código do Tripspan',
  codeHeading: 'Seu código de acesso',
  codeBody: 'Digite-o no Tripspan em até {minutes} minutos. Ele só funciona uma vez.',
  codeNotYou:
    'Se você não pediu este código, pode ignorar este e-mail. Não o compartilhe com ninguém.',
};
