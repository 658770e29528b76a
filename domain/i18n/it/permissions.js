export default {
  calendar: 'Elenca i tuoi eventi nelle date di un viaggio, per trasformarli in tappe.',
  location: 'Trova vicino a te luoghi e food truck indicati come senza glutine.',
  photos: 'Allega le tue foto alle tappe che hai visitato.',
  savePhotos: 'Salva nella galleria i poster dei viaggi, le carte celiachia e le foto.',
};
