export default {
  pitch: 'Plane deine Tage rund ums glutenfreie Essen.',
  name: 'Dein Name',
  nameHint: 'Nur für Mitreisende sichtbar.',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Mindestens {{count}} Zeichen.',
  inviteCode: 'Einladungscode',
  inviteCodeHint: 'Gib den Code ein oder füge den erhaltenen Link ein.',
  signIn: 'Anmelden',
  register: 'Konto erstellen',
  toRegister: 'Neu hier? Konto erstellen',
  toSignIn: 'Ich habe schon ein Konto',
  forgotten: 'Passwort vergessen?',
  recover: {
    intro: 'Gib deinen gespeicherten Notfallcode ein und wähle ein neues Passwort.',
    noCode: 'Kein Notfallcode?',
    askOperator: 'Bitte die Person, die diesen Server betreibt, um einen Link für ein neues Passwort.',
    back: 'Zurück zur Anmeldung',
    done: 'Dein Passwort wurde geändert. Der Notfallcode ist damit verbraucht.',
    unknown:
      'Die Verbindung ist abgebrochen. Versuche es mit demselben neuen Passwort noch einmal: Vielleicht gilt es schon.',
  },
  reset: {
    title: 'Wähle ein neues Passwort',
    for: 'Für {{email}}',
    effect: 'Deine anderen Geräte werden abgemeldet, und ein vorhandener Notfallcode wird ungültig.',
    other: 'Damit wird {{email}} auf diesem Gerät abgemeldet.',
    ended: 'Dieser Link wurde schon benutzt oder ist zu alt',
    doneTitle: 'Du bist wieder drin',
    toTrips: 'Zu meinen Reisen',
  },
  ended: {
    expired:
      'Du wurdest von einem anderen Gerät aus abgemeldet, oder weil dein Passwort geändert oder die App 90 Tage nicht genutzt wurde. Nicht gesendete Änderungen sind noch auf diesem Handy.',
    passwordChanged: 'Dein Passwort wurde geändert. Melde dich mit dem neuen an.',
    accountDeleted: 'Dein Konto wurde gelöscht. Auf diesem Handy ist nichts davon geblieben.',
  },
  noServer: 'Diese Version der App hat keine HTTPS-Serveradresse.',
  disclaimer: {
    title: 'Frag immer im Lokal nach',
    listings: {
      title: 'Einträge sind Angaben anderer',
      detail: 'Sie stammen von OpenStreetMap und anderen Reisenden und können falsch oder veraltet sein.',
    },
    source: {
      title: 'Wir zeigen, wer es wann gesagt hat',
      detail: 'Jede Angabe zu Gluten hat Quelle und Datum. Wir haben keine davon überprüft.',
    },
    confirm: {
      title: 'Frag nach, bevor du isst',
      detail: 'Diese App ersetzt nicht, dass du deine Ernährungsbedürfnisse mit jedem Lokal klärst.',
    },
    accept: 'Ich frage in jedem Lokal nach',
    signOut: 'Abmelden',
  },
};
