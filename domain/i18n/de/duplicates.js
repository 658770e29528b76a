export default {
  trip: {
    title: 'Reise duplizieren',
    message:
      'Du erhältst eine private Kopie mit denselben Städten, Stopps und Notizen. Unterkünfte und Fahrten verschieben sich mit den Daten. Mitreisende, Fotos, Besuche, Nachfragen im Lokal, Buchungsnummern und Sitzplätze werden nicht kopiert.',
    confirm: 'Duplizieren',
    unsent:
      'Zum Duplizieren brauchst du eine Verbindung, damit die Kopie alle deine Änderungen enthält. Versuche es dann noch einmal.',
    done: 'Dupliziert. Das ist deine neue Reise.',
  },
  day: {
    menu: 'Mehr zu Tag {{number}}',
    duplicate: {
      row: 'Auf anderen Tag kopieren',
      title: 'Auf welchen Tag kopieren?',
      message:
        'Die Stopps kommen hinter die des gewählten Tages. Unterkünfte, Buchungsnummern und Sitzplätze werden nicht kopiert.',
      done_one: '1 Stopp auf Tag {{to}} kopiert.',
      done_other: '{{count}} Stopps auf Tag {{to}} kopiert.',
    },
    swap: {
      row: 'Mit anderem Tag tauschen',
      title: 'Mit welchem Tag tauschen?',
      message: 'Stopps, Fahrten, Notizen und Städte tauschen die Plätze. Unterkünfte behalten ihre Nächte.',
      done: 'Tag {{from}} und Tag {{to}} getauscht.',
    },
    gone: 'Dieser Tag gehört nicht mehr zur Reise.',
  },
};
