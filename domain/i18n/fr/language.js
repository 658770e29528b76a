export default {
  title: 'Langue',
  system: 'Comme l’appareil',
  machineTranslated:
    'L’allemand, le français, l’italien et l’espagnol sont traduits automatiquement et peuvent contenir des erreurs.',
};
