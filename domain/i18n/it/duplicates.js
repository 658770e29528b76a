export default {
  trip: {
    title: 'Duplica viaggio',
    message:
      'Ottieni una copia privata con le stesse città, tappe e note. Soggiorni e spostamenti seguono le date. Compagni, foto, visite, domande ai locali, codici di prenotazione e posti non vengono copiati.',
    confirm: 'Duplica',
    unsent:
      'Per duplicare un viaggio serve una connessione, così la copia ha tutte le tue modifiche. Riprova quando torni online.',
    done: 'Duplicato. Questo è il tuo nuovo viaggio.',
  },
  day: {
    menu: 'Altro per il giorno {{number}}',
    duplicate: {
      row: 'Duplica in un altro giorno',
      title: 'In quale giorno?',
      message:
        'Le tappe vengono aggiunte dopo quelle di quel giorno. Soggiorni, codici di prenotazione e posti non vengono copiati.',
      done_one: '1 tappa copiata nel giorno {{to}}.',
      done_other: '{{count}} tappe copiate nel giorno {{to}}.',
    },
    swap: {
      row: 'Scambia con un altro giorno',
      title: 'Con quale giorno?',
      message: 'Tappe, spostamenti, note e città si scambiano. I soggiorni mantengono le loro notti.',
      done: 'Giorni {{from}} e {{to}} scambiati.',
    },
    gone: 'Quel giorno non fa più parte del viaggio.',
  },
};
