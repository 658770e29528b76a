export default {
  title: 'Cibo lungo il tragitto',
  open: 'Cibo lungo il tragitto, verso {{to}}',
  ends: 'Da {{from}} a {{to}}',
  noRoute:
    'Non conosciamo il percorso, quindi questi luoghi sono entro {{width}} dalla linea d’aria. La strada può passare altrove, ed è più lunga.',
  routed: 'I luoghi migliori di ogni tratto, entro {{width}} dal percorso.',
  detours: 'Le deviazioni sono in linea d’aria, andata e ritorno.',
  gapTitle: 'Tratto più lungo senza luoghi in elenco: {{length}}',
  gapTitle_straight: 'Tratto più lungo senza luoghi in elenco: {{length}} in linea d’aria',
  gap: 'Da {{from}} a {{to}}.',
  pack: 'Porta del cibo per questo tratto.',
  noneTitle: 'Nessun luogo in elenco sul tragitto',
  none: 'Porta cibo per tutto il tragitto. Potrebbero esserci luoghi che nessuno ha ancora indicato.',
  atStart: 'Alla partenza',
  along: 'Dopo {{distance}}',
  saved: 'Salvato su questo telefono. Connettiti per cercare novità.',
  added: 'Hai aggiunto {{name}} al tragitto.',
};
