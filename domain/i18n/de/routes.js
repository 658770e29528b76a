export default {
  shorten: 'Wege verkürzen',
  shortenDay: 'Wege verkürzen, {{day}}',
  saves: 'Spart {{time}} Wegzeit',
  saves_drive: 'Spart {{time}} Fahrzeit',
  saves_walk: 'Spart {{time}} Gehzeit',
  comparison: '{{after}} statt {{before}}',
  rule: 'Der Start des Tages, Unterkünfte, Fahrten, benannte Mahlzeiten sowie besuchte Stopps und solche mit Uhrzeit bleiben an ihrem Platz.',
  stays: 'Bleibt',
  was: 'Vorher {{number}}',
  apply: 'Reihenfolge übernehmen',
  applied: 'Tag neu geordnet, {{time}} gespart',
  streets: {
    getting: 'Straßen für {{name}} werden geladen',
    missing: 'Noch keine Straßen für {{name}}',
    andMore_one: '{{name}} und 1 weitere Gegend',
    andMore_other: '{{name}} und {{count}} weitere Gegenden',
    percent: '{{percent}} %',
    retry: 'Wiederholen',
    steps: {
      queued: 'Wartet auf den Start. Du kannst weiterplanen.',
      working: 'Karte wird gesucht. Du kannst weiterplanen.',
      download: 'Download läuft. Du kannst weiterplanen.',
      build: 'Karte, Suche und Wegzeiten werden vorbereitet.',
      join: 'Straßen werden mit Nachbargegenden verbunden.',
    },
    reasons: {
      download_failed: 'Der Server konnte die Karte nicht herunterladen.',
      import_failed: 'Der Server konnte die Karte nicht vorbereiten.',
      no_space: 'Der Server hat keinen Platz für weitere Karten.',
      daily_limit: 'Du kannst pro Tag {{limit}} neue Gegenden anfordern. Öffne diese Reise morgen wieder.',
    },
  },
  alreadyShort: {
    title: 'Keine schnellere Reihenfolge',
    message: 'Die Stopps ohne Uhrzeit umzustellen, würde keine Minute sparen.',
  },
  unavailable: {
    title: 'Wegzeiten fehlen',
    no_coverage:
      'Dieser Server hat keine Straßenkarte mit allen Stopps dieses Tages. Du kannst sie trotzdem durch Ziehen ordnen.',
    no_road:
      'Einer dieser Stopps ist von den anderen aus nicht erreichbar. Du kannst sie trotzdem durch Ziehen ordnen.',
    engine_failed: 'Die Routenberechnung antwortet nicht. Versuche es gleich noch einmal.',
  },
};
