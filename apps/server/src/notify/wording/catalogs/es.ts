import type { Catalog } from './en.ts';

/** Model-translated from English. */
export const es: Catalog = {
  someone: 'Alguien',

  confirmed: 'Ya hay fechas: {dates}.',
  reopened: 'Las fechas vuelven a estar abiertas. Comprueba que tus días siguen bien.',
  joined: '{person} se ha unido al viaje.',
  ownership: 'Ahora organizas tú este viaje.',
  nudge: 'El grupo te está esperando. Tacha los días en que no puedes ir.',
  reminder: 'Responde como muy tarde el {day}. Tacha los días en que no puedes ir.',
  all_answered: 'Todos han respondido. Es hora de elegir las fechas.',
  dropped_out: '{person} ya no puede ir: {dates}.',

  confirmedSubject: '{trip} ya tiene fechas: {dates}',
  reopenedSubject: '{trip}: las fechas vuelven a estar abiertas',
  nudgeSubject: '{trip}: ¿cuándo puedes ir?',
  reminderSubject: '{trip}: responde como muy tarde el {day}',
  calendarAttached: 'Abre el archivo adjunto para añadir el viaje a tu calendario.',
  openTrip: 'Abrir el viaje',
  whyThisMail: 'Recibes este correo porque formas parte de este viaje en Tripspan.',
  turnOff: 'Desactiva estos correos en tu perfil',

  codeSubject: '{code} es tu código de Tripspan',
  codeHeading: 'Tu código de acceso',
  codeBody: 'Introdúcelo en Tripspan antes de {minutes} minutos. Solo sirve una vez.',
  codeNotYou:
    'Si no has pedido este código, puedes ignorar este correo. No lo compartas con nadie.',
};
