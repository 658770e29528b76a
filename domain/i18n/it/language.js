export default {
  title: 'Lingua',
  system: 'Automatica',
  machineTranslated: 'Tedesco, francese, italiano e spagnolo sono tradotti automaticamente e possono contenere errori.',
};
