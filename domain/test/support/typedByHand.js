/** Stop names as people type them, by why they are masked. Each list has English, German, French, Italian and Spanish. */
export const TYPED_BY_HAND = {
  lodging: [
    ...['Hotel Artemide', 'Check in at Airbnb, Via Roma 5', 'Rose Cottage B&B', 'Staying with Aunt Jo'],
    ...['Ferienwohnung Seeblick', 'Übernachtung bei Oma', 'Parkhotel Graz'],
    ...['Arrivée à l’hôtel Lutetia', 'Chambre d’hôtes Les Lilas', 'Nuit chez Paul'],
    ...['Albergo del Senato', 'Agriturismo Il Poggio', 'Ritorno all’appartamento'],
    ...['Hostal La Luna', 'Alojamiento en casa de Marta', 'Casa rural El Olivo'],
  ],
  booking: [
    ...['Flight BA548 seat 14C ref XK9P2L', 'BA548', 'Car hire XK9P2L', 'Train to York, coach 4'],
    ...['Rückflug nach München', 'Buchungsnummer 4481', 'ICE 571 Wagen 7'],
    ...['Vol pour Nice', 'Réservation au nom de Martin', 'TGV 6107 voiture 12'],
    ...['Volo per Palermo', 'Prenotazione Rossi', 'Frecciarossa carrozza 4 posto 12A'],
    ...['Vuelo a Madrid', 'Reserva a nombre de García', 'Localizador QWERTY'],
  ],
  address: [
    'Meet at 12 Elm Street',
    'Oma, Hauptstraße 5',
    'Chez Paul, 4 rue Cler',
    'Da Lucia, Via Roma 5',
    'Marta, Calle de Alcalá 42',
  ],
};
