export default {
  title: 'Language',
  system: 'Automatic',
  machineTranslated: 'German, French, Italian and Spanish are machine-translated and may contain mistakes.',
};
