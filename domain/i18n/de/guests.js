export default {
  page: {
    title: 'Eine mit dir geteilte Reise',
    intro: 'Du bist Gast. Diese Seite zeigt immer den aktuellen Plan.',
    days: 'Tage',
    today: 'Heute',
    map: 'Karte für {{date}}',
    showOnMap: 'Auf einer Karte zeigen',
    join: 'Dieser Reise beitreten',
    joinHint: 'Mit einem kostenlosen Konto behältst du deinen Platz, und der Plan funktioniert auch ohne Empfang.',
    askToJoin:
      'In der App funktioniert dieser Plan auch ohne Empfang. Bitte die Reiseleitung, dich beitreten zu lassen.',
    credit: 'Karten- und Ortsdaten © OpenStreetMap-Mitwirkende.',
    offline: 'Keine Verbindung. Dieser Plan kann veraltet sein.',
    ended: {
      title: 'Dieser Link gilt nicht mehr',
      message: 'Bitte die Reiseleitung um einen neuen. Wenn du der Reise beigetreten bist, findest du sie in der App.',
      openApp: 'App öffnen',
    },
  },
  link: {
    badge: 'Gast',
    hint: 'Gäste lesen den Plan im Browser, ohne Konto. Der Link belegt einen Platz.',
    create: 'Gastlink erstellen',
    unlabelled: 'Gastlink',
    for: 'Gastlink für {{label}}',
    detail: 'Liest den Plan ohne Konto',
    earlier:
      'Dein früherer Versuch hat doch einen Gastlink erstellt. Er steht in der Liste, wo du ihn widerrufen kannst.',
    qr: 'QR-Code des Gastlinks',
    terms: 'Wer diesen Link hat, kann den Plan samt Adressen lesen, bis du ihn widerrufst.',
    message: 'Unser Plan für „{{title}}“',
    privateNotes: { title: 'Private Notizen zeigen', detail: 'Zur Reise, ihren Tagen und Stopps.' },
    bookings: {
      title: 'Buchungsdaten zeigen',
      detail: 'Buchungsnummern, Sitzplätze, Links und von dir eingegebene Telefonnummern.',
    },
    mayJoin: {
      title: 'Beitritt erlauben',
      detail:
        'Der Gast wird auf diesem Platz zum Betrachter. Betrachter sehen private Notizen, Buchungen, Ideen und Fotos.',
    },
    revoked: 'Gastlink widerrufen. Er öffnet sich nicht mehr.',
  },
  handOver: {
    action: 'Reise übergeben',
    title: '{{name}} zur Reiseleitung machen?',
    message:
      '{{name}} verwaltet dann Mitglieder, Einladungen, Gastlinks und Reisedaten, und der Tarif dieser Person bestimmt die Zahl der Plätze. Du bleibst als Bearbeiter dabei. Nur sie kann die Reise zurückgeben.',
    unpublishes: 'Die Reise verschwindet aus der Community, bis die neue Reiseleitung sie wieder veröffentlicht.',
    confirm: 'Übergeben',
    done: '{{name}} leitet jetzt „{{title}}“.',
    instead: 'Übergib eine Reise an eines ihrer Mitglieder, dann bleibt sie für alle erhalten.',
    to: 'An {{name}} übergeben',
  },
  news: {
    badge_one: '{{count}} neue Änderung',
    badge_other: '{{count}} neue Änderungen',
    title_one: '{{count}} Änderung seit deinem letzten Besuch',
    title_other: '{{count}} Änderungen seit deinem letzten Besuch',
    history: 'Verlauf ansehen',
  },
};
