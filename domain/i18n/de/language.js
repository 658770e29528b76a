export default {
  title: 'Sprache',
  system: 'Automatisch',
  machineTranslated:
    'Deutsch, Französisch, Italienisch und Spanisch sind maschinell übersetzt und können Fehler enthalten.',
};
