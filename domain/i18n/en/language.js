export default {
  title: 'Language',
  system: 'As the device',
  machineTranslated: 'German, French, Italian and Spanish are machine-translated, and may hold mistakes.',
};
