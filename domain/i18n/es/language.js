export default {
  title: 'Idioma',
  system: 'Como el dispositivo',
  machineTranslated:
    'El alemán, el francés, el italiano y el español son traducciones automáticas y pueden contener errores.',
};
