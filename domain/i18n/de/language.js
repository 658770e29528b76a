export default {
  title: 'Sprache',
  system: 'Wie das Gerät',
  machineTranslated:
    'Deutsch, Französisch, Italienisch und Spanisch sind maschinell übersetzt und können Fehler enthalten.',
};
