export default {
  open: 'Importieren',
  title: 'Liste importieren',
  paste: {
    label: 'Namen, Adressen oder Links einfügen',
    example: 'Der alte Markt\nUnser Hotel, Bahnhofstraße 12\nEin Link aus deiner Karten-App',
    hint: 'Ein Ort pro Zeile. Du kannst alles durchsehen, bevor etwas hinzugefügt wird.',
  },
  find: 'Diese Orte suchen',
  chooseFile: 'Datei wählen',
  sources: {
    heading: 'Oder nimm eine Datei',
    saved: {
      title: 'Google-Maps-Listen',
      detail:
        'Exportiere in Google Takeout „Gespeichert“ oder „Maps (Meine Orte)“. Entpacke das Archiv und wähle die CSV- oder JSON-Datei einer Liste.',
    },
    maps: { title: 'Andere Karten-Apps', detail: 'KML, KMZ, GPX oder GeoJSON, aus My Maps, Organic Maps und anderen.' },
    sheet: { title: 'Eine Tabelle', detail: 'CSV oder xlsx, mit Überschriften wie Name, Adresse, Notiz und Link.' },
  },
  limits: 'Eine Liste darf bis zu {{rows}} Zeilen und {{fileMb}} MB haben.',
  review: {
    title_one: '1 Ort in deiner Liste',
    title_other: '{{count}} Orte in deiner Liste',
    groups: 'Welche Orte gezeigt werden',
    unsure: { title: 'Unklar ({{number}})', hint: 'Wähle den Ort, den du gemeint hast. Bis dahin hat er keinen Pin.' },
    matched: { title: 'Gefunden ({{number}})', hint: 'Diese erhalten einen Pin auf der Reisekarte.' },
    not_found: {
      title: 'Nicht gefunden ({{number}})',
      hint: 'Diese haben wir nahe deiner Reise nicht gefunden. Sie bleiben ohne Pin, und du kannst später einen setzen.',
    },
    double: {
      title: 'Schon da ({{number}})',
      hint: 'Diese sind schon in der Reise oder doppelt in deiner Liste und werden nicht noch einmal hinzugefügt.',
    },
    ownPin: 'Am Pin aus deiner Liste',
    noPin: 'Ohne Pin behalten',
    startAgain: 'Andere Liste importieren',
  },
  add_zero: 'Keine neuen Ideen',
  add_one: '1 Idee hinzufügen',
  add_other: '{{count}} Ideen hinzufügen',
  added_one: '1 Idee hinzugefügt',
  added_other: '{{count}} Ideen hinzugefügt',
  noRoom_zero: 'Diese Reise hat keinen Platz für weitere Ideen. Entferne zuerst einige.',
  noRoom_one: 'Diese Reise hat nur noch Platz für 1 Idee. Wähle die anderen ab.',
  noRoom_other: 'Diese Reise hat nur noch Platz für {{count}} Ideen. Wähle einige ab.',
  export: {
    title: 'In Karten-App exportieren',
    kml: { title: 'KML-Datei', detail: 'Für Google My Maps und Organic Maps' },
    gpx: { title: 'GPX-Datei', detail: 'Für Organic Maps, OsmAnd und GPS-Geräte' },
    holds:
      'Die Datei enthält die Pins deiner Stopps und Ideen, auch Unterkünfte. Private Notizen und Buchungsdaten fehlen darin.',
    unpinned_one: '1 Stopp oder Idee hat keinen Pin und wird ausgelassen.',
    unpinned_other: '{{count}} Stopps oder Ideen haben keinen Pin und werden ausgelassen.',
    nothing: 'Füge zuerst einen Stopp oder eine Idee mit Pin hinzu: Es gibt noch nichts für eine Karte.',
    day: 'Tag {{number}} · {{date}}',
    ideas: 'Ideen',
    listedAs: 'Der Eintrag gilt für {{name}}.',
  },
  problems: {
    fileTooLarge: 'Eine Datei darf höchstens {{max}} MB groß sein. Exportiere nur die Orte, ohne Tracks oder Fotos.',
    unpackedTooLarge: 'Eine Datei darf entpackt höchstens {{max}} MB groß sein. Exportiere sie ohne Fotos.',
    tooManyRows:
      'Eine Liste darf höchstens {{max}} Zeilen haben. Teile sie auf oder exportiere nur die Orte für diese Reise.',
    onlyLink:
      'Diese Datei enthält nur einen Link zu einer Karte, aber keine Orte. Wähle in Google My Maps noch einmal den Export als KML/KMZ und lass die Option abgewählt, die Daten per Netzwerklink aktuell hält.',
    otherZip: 'Diese ZIP-Datei ist weder KMZ noch xlsx. Entpacke sie und wähle die Liste darin.',
    noHeadings:
      'Wir konnten die Spalten nicht zuordnen. Ergänze eine erste Zeile mit Überschriften wie Name, Adresse und Notiz.',
    openQuote: 'In Zeile {{row}} wird ein Anführungszeichen nicht geschlossen.',
    extraCells: 'Zeile {{row}} hat mehr Zellen, als es Überschriften gibt. Setze Text mit Kommas in Anführungszeichen.',
    noPlaces: 'In dieser Liste haben wir keine Orte gefunden. Tracks und Flächen werden ausgelassen.',
    unreadable:
      'Das konnten wir nicht lesen. Wähle eine CSV-, xlsx-, KML-, KMZ-, GPX-, GeoJSON- oder Google-Takeout-Datei.',
    tooComplex: 'Diese Datei ist zu umfangreich für einen Schritt. Exportiere nur die Orte, ohne Tracks oder Fotos.',
  },
};
