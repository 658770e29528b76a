export default {
  title: 'Lingua',
  system: 'Come il dispositivo',
  machineTranslated: 'Tedesco, francese, italiano e spagnolo sono tradotti automaticamente e possono contenere errori.',
};
