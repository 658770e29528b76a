export default {
  title: 'Essen auf dieser Fahrt',
  open: 'Essen auf dieser Fahrt, Ziel: {{to}}',
  ends: '{{from}} bis {{to}}',
  noRoute:
    'Es ist keine Route bekannt. Diese Orte liegen höchstens {{width}} von der Luftlinie entfernt. Die Straße kann anders verlaufen und ist länger.',
  routed: 'Die besten Orte jedes Abschnitts, höchstens {{width}} von der Route entfernt.',
  detours: 'Umwege gelten als Luftlinie, hin und zurück.',
  gapTitle: 'Längste Strecke ohne gelisteten Ort: {{length}}',
  gapTitle_straight: 'Längste Strecke ohne gelisteten Ort: {{length}} Luftlinie',
  gap: 'Von {{from}} bis {{to}}.',
  pack: 'Nimm dafür Proviant mit.',
  noneTitle: 'Kein gelisteter Ort auf dieser Fahrt',
  none: 'Nimm Proviant für die ganze Fahrt mit. Es kann Orte geben, die hier noch niemand eingetragen hat.',
  atStart: 'Am Start',
  along: 'Nach {{distance}}',
  saved: 'Auf diesem Handy gespeichert. Geh online, um nach Änderungen zu sehen.',
  added: '{{name}} zur Fahrt hinzugefügt.',
};
