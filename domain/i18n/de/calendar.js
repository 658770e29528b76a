export default {
  title: 'Aus Kalender importieren',
  introduction: 'Mach Termine zu Stopps',
  phone: {
    message: 'Wir zeigen deine Termine im Zeitraum {{dates}}, und du wählst aus. Sonst verlässt nichts dein Handy.',
    action: 'Kalenderzugriff erlauben',
  },
  file: {
    message:
      'Wähle eine .ics-Datei aus deinem Kalender oder einer Buchung. Wir zeigen ihre Termine im Zeitraum {{dates}}.',
    action: 'Kalenderdatei wählen',
    another: 'Andere Datei wählen',
    tooLarge:
      'Eine Kalenderdatei darf höchstens {{megabytes}} MB groß sein. Exportiere weniger Tage und versuche es noch einmal.',
  },
  denied: {
    title: 'Kalenderzugriff ist aus',
    message:
      'Um die Termine während deiner Reise zu zeigen, muss die App deinen Kalender lesen. Das kannst du in den Einstellungen erlauben.',
  },
  empty: {
    title: 'Nichts Neues zu importieren',
    message: 'Im Zeitraum {{dates}} gibt es keine Termine, die nicht schon in der Reise sind.',
  },
  unreadable_one: 'Ein Termin war nicht lesbar. {{title}}: {{reason}}',
  unreadable_other: '{{count}} Termine waren nicht lesbar. Der erste ist {{title}}: {{reason}}',
  untitled: 'Termin ohne Titel',
  allDay: 'Ganztägig',
  noTime: 'Ohne Uhrzeit',
  timeInZone: '{{time}} Ortszeit {{city}}',
  timeInCalendar: '{{time}} in deinem Kalender',
  localClock: 'Ortszeit',
  localClockHint: 'Einige Termine haben eine andere Zeitzone. Jeder wird in die Ortszeit seines Stopps umgerechnet.',
  ownClock: 'Wie eingetragen',
  ownClockHint:
    'Die Uhrzeiten bleiben, wie sie sind. Wähle das, wenn du sie zu Hause eingetragen und die Ortszeit gemeint hast.',
  clock: {
    title: 'Welche Zeitzone?',
    message: 'Einige Termine sind in UTC angegeben, und wir kennen die Zeitzone von {{destination}} nicht.',
    city: 'Eine Stadt in derselben Zeitzone',
    own: 'Meine Zeitzone ({{city}})',
    needed: 'Wähle zuerst eine Zeitzone',
  },
  planned: 'In deinem Kalender geändert. In deiner Reise steht „{{title}}“ ({{when}}).',
  found_one: '1 Termin',
  found_other: '{{count}} Termine',
  selectAll: 'Alle wählen',
  selectNone: 'Keine wählen',
  import_zero: 'Termine auswählen',
  import_one: '1 Stopp hinzufügen',
  import_other: '{{count}} Stopps hinzufügen',
  update_one: '1 Stopp aktualisieren',
  update_other: '{{count}} Stopps aktualisieren',
  importAndUpdate: '{{adds}} hinzufügen, {{updates}} aktualisieren',
  imported_one: '1 Stopp hinzugefügt',
  imported_other: '{{count}} Stopps hinzugefügt',
  updated_one: '1 Stopp aktualisiert',
  updated_other: '{{count}} Stopps aktualisiert',
  unpinned: '{{count}} ohne Ort',
  lookupFailed:
    'Wir konnten die Orte der Termine nicht nachschlagen. Versuche es noch einmal oder füge sie ohne Pin hinzu.',
  withoutPins: 'Ohne Pins hinzufügen',
  nothingToExport: 'Füge zuerst einen Stopp hinzu: Es gibt noch nichts zu exportieren.',
};
