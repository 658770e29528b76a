export default {
  newer: {
    message: 'È pronta una nuova versione dell’app. I tuoi viaggi e le modifiche non inviate restano come sono.',
    action: 'Aggiorna ora',
  },
  install: {
    title: 'Metti l’app nella schermata Home',
    iphone:
      'Tocca «Condividi», poi «Aggiungi alla schermata Home», e accedi da lì. I tuoi viaggi si apriranno anche senza campo.',
    android:
      'Apri il menu del browser e scegli «Aggiungi a schermata Home». Potrai poi condividere un luogo da Maps a un viaggio.',
  },
  share: {
    title: 'A quale viaggio aggiungerlo?',
    noTripsMessage: 'Organizza prima un viaggio, poi condividi di nuovo questo luogo.',
  },
};
