export default {
  open: 'Importar una lista',
  title: 'Importar una lista',
  paste: {
    label: 'Pega nombres, direcciones o enlaces',
    example: 'El mercado viejo\nNuestro hotel, calle de la Estación 12\nUn enlace de tu app de mapas',
    hint: 'Un lugar por línea. Podrás revisarlos antes de que se añada nada.',
  },
  find: 'Buscar estos lugares',
  chooseFile: 'Elegir un archivo',
  sources: {
    heading: 'O trae un archivo',
    saved: {
      title: 'Listas de Google Maps',
      detail:
        'En Google Takeout, exporta «Guardado» o «Maps (tus sitios)». Descomprímelo y elige el CSV o el JSON de una lista.',
    },
    maps: { title: 'Otras apps de mapas', detail: 'KML, KMZ, GPX o GeoJSON, de My Maps, Organic Maps y otras.' },
    sheet: {
      title: 'Una hoja de cálculo',
      detail: 'CSV o xlsx, con encabezados como Nombre, Dirección, Nota y Enlace.',
    },
  },
  limits: 'Una lista puede tener hasta {{rows}} filas y {{fileMb}} MB.',
  review: {
    title_one: '1 lugar en tu lista',
    title_other: '{{count}} lugares en tu lista',
    groups: 'Qué lugares mostrar',
    unsure: {
      title: 'Dudosos ({{number}})',
      hint: 'Elige el lugar al que te referías. Hasta entonces, no tiene marcador.',
    },
    matched: { title: 'Encontrados ({{number}})', hint: 'Tendrán un marcador en el mapa del viaje.' },
    not_found: {
      title: 'Sin encontrar ({{number}})',
      hint: 'No los encontramos cerca de tu viaje. Se guardan sin marcador, y podrás ponérselo más tarde.',
    },
    double: {
      title: 'Repetidos ({{number}})',
      hint: 'Ya están en el viaje, o dos veces en tu lista, así que no se añaden de nuevo.',
    },
    ownPin: 'En el marcador de tu lista',
    noPin: 'Dejar sin marcador',
    startAgain: 'Importar otra lista',
  },
  add_zero: 'No hay ideas que añadir',
  add_one: 'Añadir 1 idea',
  add_other: 'Añadir {{count}} ideas',
  added_one: '1 idea añadida',
  added_other: '{{count}} ideas añadidas',
  noRoom_zero: 'En este viaje no caben más ideas. Quita antes algunas.',
  noRoom_one: 'En este viaje solo cabe 1 idea más. Desmarca las demás.',
  noRoom_other: 'En este viaje solo caben {{count}} ideas más. Desmarca algunas.',
  export: {
    title: 'Exportar a una app de mapas',
    kml: { title: 'Archivo KML', detail: 'Para Google My Maps y Organic Maps' },
    gpx: { title: 'Archivo GPX', detail: 'Para Organic Maps, OsmAnd y dispositivos GPS' },
    holds:
      'El archivo lleva los marcadores de tus paradas e ideas, estancias incluidas. No incluye notas privadas ni datos de reservas.',
    unpinned_one: '1 parada o idea no tiene marcador, así que queda fuera.',
    unpinned_other: '{{count}} paradas o ideas no tienen marcador, así que quedan fuera.',
    nothing: 'Añade antes una parada o una idea con marcador: aún no hay nada que poner en un mapa.',
    day: 'Día {{number}} · {{date}}',
    ideas: 'Ideas',
    listedAs: 'La mención corresponde a {{name}}.',
  },
  problems: {
    fileTooLarge: 'Un archivo puede ocupar {{max}} MB como máximo. Exporta solo sus lugares, sin rutas ni fotos.',
    unpackedTooLarge: 'Un archivo puede ocupar {{max}} MB como máximo una vez descomprimido. Expórtalo sin sus fotos.',
    tooManyRows: 'Una lista puede tener {{max}} filas como máximo. Divídela o exporta solo los lugares de este viaje.',
    onlyLink:
      'Este archivo solo contiene un enlace a un mapa, sin sus lugares. En Google My Maps, elige de nuevo «Exportar a KML/KMZ» y deja sin marcar la opción de mantener los datos actualizados con un enlace de red KML.',
    otherZip: 'Este zip no es un KMZ ni un xlsx. Descomprímelo y elige la lista que contiene.',
    noHeadings:
      'No pudimos distinguir las columnas. Añade una primera fila con encabezados como Nombre, Dirección y Nota.',
    openQuote: 'La fila {{row}} tiene unas comillas sin cerrar.',
    extraCells: 'La fila {{row}} tiene más celdas que encabezados. Pon entre comillas el texto que lleve comas.',
    noPlaces: 'No encontramos lugares en esta lista. Las rutas y las áreas se omiten.',
    unreadable: 'No pudimos leerlo. Elige un archivo CSV, xlsx, KML, KMZ, GPX, GeoJSON o de Google Takeout.',
    tooComplex: 'Este archivo es demasiado para leerlo de una vez. Exporta solo sus lugares, sin rutas ni fotos.',
  },
};
