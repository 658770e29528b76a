export default {
  kicker: 'Check-in',
  until_one: '{{count}} Nacht, bis {{day}}',
  until_other: '{{count}} Nächte, bis {{day}}',
  startAt: 'Start: {{title}}',
  checkOut: 'Check-out: {{title}}',
  arriveAt: 'Ankunft: {{title}}',
  arrive: 'Ankunft',
  nightAt: 'Übernachtung: {{title}}',
  nightOf: 'Nacht {{number}} von {{count}}',
  noLodging: 'Keine Unterkunft für diese Nacht',
  addFor: 'Unterkunft für die Nacht ab {{day}} hinzufügen',
  late: 'Nicht rechtzeitig erreichbar: etwa {{time}} zu spät',
  journey: {
    departure: 'Abreise',
    arrival: 'Ankunft',
    arrivalPin: 'Ankunft: {{title}}',
    seat: 'Sitzplatz: {{seat}}',
    leavesNow: 'Startet jetzt',
    leavesIn: 'Noch {{time}} bis zur Abreise',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
  breakfast: {
    included:
      'Frühstück ist inklusive. Das sagt nichts über Gluten, frag also im Hotel nach und vermerke es bei der Unterkunft.',
    checked:
      'Frühstück ist inklusive, und jemand aus dieser Reise hat im Hotel nachgefragt. Frag bei der Ankunft noch einmal.',
  },
  pack: {
    message: 'Diese Mahlzeit fällt in deine Reisezeit, nimm also eigenes Essen mit.',
    orderTitle: 'Bestelle das glutenfreie Menü',
    order:
      'Frag die Airline danach (Code GFML), meist mindestens 48 Stunden vorher. Nimm auch Essen mit, falls es nicht an Bord ist.',
    groceries: 'Vorher einkaufen, nahe {{title}}',
  },
};
