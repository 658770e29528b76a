export default {
  newer: {
    message: 'Eine neuere Version der App ist bereit. Deine Reisen und nicht gesendeten Änderungen bleiben erhalten.',
    action: 'Jetzt aktualisieren',
  },
  install: {
    title: 'Leg die App auf deinen Startbildschirm',
    iphone:
      'Tippe auf „Teilen“, dann auf „Zum Home-Bildschirm“, und melde dich dort an. Deine Reisen öffnen sich dann auch ohne Empfang.',
    android:
      'Öffne das Browsermenü und wähle „Zum Startbildschirm hinzufügen“. Dann kannst du Orte aus Maps in eine Reise teilen.',
  },
  share: {
    title: 'Zu welcher Reise hinzufügen?',
    noTripsMessage: 'Plane zuerst eine Reise und teile diesen Ort dann noch einmal.',
  },
};
