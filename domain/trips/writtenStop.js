// What a stop that somebody typed reads like, in English, German, French, Italian and Spanish. The word lists are
// model-compiled and are matched against folded text. A false match only preselects a type or masks a stop, and the
// user can undo both, so the lists lean towards matching.
import { foldText } from '../text.js';

/** Matches any of the comma-separated patterns as whole words. */
const anyOf = (...lists) => new RegExp(`\\b(${lists.join(', ').split(', ').join('|')})\\b`);

// Folding drops apostrophes, so "l'hôtel" reads "lhotel", and German joins words: "Parkhotel", "Ferienwohnung".
const LODGING = anyOf(
  '[a-z]*hotels?, [a-z]*hostel, motel, resort, inn, lodge, lodging, accommodation, guest ?house, homestay, b b, bnb',
  'bed (and )?breakfast, apartments?, apt, condo, (our|my|the|rental|holiday) (flat|house|villa|cabin|cottage|room)',
  'our place, camp ?(site|ground), camping, glamping, ryokan, riad, room \\d+, overnight, sleep(ing|over)?',
  'stay(ing)? (at|with|in), (check|checking) ?(in|into|out), nights? at(?! the museum), \\d+ nights?',
  'air ?bnb, vrbo, booking com, agoda, hostelworld, couchsurfing',
  'hilton, marriott, hyatt, sheraton, radisson, ibis, mercure, scandic, travelodge, best western, westin, melia',
  '[a-z]*wohnung, fewo, ferienhaus, unterkunft, [a-z]*herberge, gastehaus, pension, ubernacht[a-z]*, zimmer',
  '(ein|aus)checken, schlafen, campingplatz, \\d+ (nacht|nachte)',
  'l?auberge, l?hebergement, l?appart(ement)?s?, logement, gite, chambres?, maison dhotes?, nuitees?, dormir',
  'nuit (a|au|chez), \\d+ nuits?',
  '[a-z]*albergo, [a-z]*ostello, [a-z]*alloggio, [a-z]*appartamento, agriturismo, pensione, affittacamere',
  'casa vacanz[ae], pernott[a-z]*, dormire, campeggio, camera \\d+, \\d+ nott[ei]',
  'hostal, albergue, alojamiento, hospedaje, apartamento, habitacion, posada, parador, casa rural, (el|nuestro) piso',
  'noche en, \\d+ noches?',
);
// Town halls and monuments, and "Check out the Pantheon".
const NOT_LODGING = /\b(l?hotel (de ville|dieu|des invalides|de la marine)|check out(?= (the|this|a|some) ))\b/g;

const BOOKING = anyOf(
  'bookings?, reservations?, confirmation, pnr, boarding, e ?ticket, voucher, (door|key|lockbox) code',
  '[a-z]*buchung[a-z]*, [a-z]*reservierung[a-z]*, bestatigung[a-z]*, bordkarte, prenotazion[ei], conferma, imbarco',
  'reserva(?! (natural|nacional|marina|de la biosfera)), confirmacion, localizador, embarque, d?embarquement',
  '(?<!(wine|beer|whisky|tasting) )flights?, fly (to|from|home), (hin|ruck|ab)?flug(nummer)?, vol(?! au vent), volo, vuelo',
  // These words are harmless until a number follows.
  '(ref|reference|referenz|rif|riferimento|referencia|conf|code|codice|codigo|dossier) (no |nr |n )?[a-z]*\\d\\w*',
  '(tickets?|billets?|bigliett[oi]|billetes?|fahrkarte) (no |nr |n )?[a-z]*\\d{4}\\w*',
  '(seats?|sitz|sitzplatz|siege|post[oi]|asientos?|coach|wagen|voiture|carrozza|coche|gate) [a-z]?\\d+[a-z]?',
  '(train|zug|treno|tren|ice|tgv|ave|eurostar|frecciarossa|italo|flixbus|ferry) (no |nr |n )?[a-z]*\\d{3,5}',
);
// Advice to the next traveller, which is nobody's booking.
const NOT_BOOKING =
  /\b(no (booking|reservation)s?|(booking|reservation)s? (is |are )?(required|needed|essential|recommended|advised))\b/g;
// These are told by their capitals: a flight number such as BA548, a code such as XK9P2L, and "ref ABCDEF".
const BOOKING_CODES = [
  /\b[A-Z]{2} ?\d{3,4}\b/,
  /\b(?=[A-Z\d]*\d[A-Z])(?=\d*[A-Z]+\d)[A-Z\d]{6,12}\b/,
  /\b([Rr]ef|REF|[Cc]ode)\b\W{1,3}[A-Z]{5,8}\b/,
];

const STREET_ADDRESSES = [
  /\b\d+[a-z]? (\S+ ){1,4}(street|st|road|rd|avenue|ave|lane|ln|drive|dr|boulevard|blvd|court|ct|way|place|pl|terrace|close|crescent)\b/,
  /\b\d+[a-z]? (bis |ter )?(rue|avenue|av|boulevard|bd|chemin|allee|impasse|quai|place) \D/,
  /\b(via|viale|vicolo|corso|piazza|piazzale|largo|rue|calle|carrer|avenida|avda|paseo|plaza|rua|ulica|ul) (\D\S* ){1,6}\d/,
  /(strasse|str|gasse|weg|platz|allee|damm|ufer|straat|laan|gracht|gatan|vagen|gade|vej|veien|gata|katu|tie|kuja|utca|street|road) \d/,
];
// A meal or a visit at somebody's home is guessed to be a restaurant or an activity, and its pin is their address.
const RELATIVE = '(grand(ma|pa|mother|father|parent)|granny|nana|mum|mom|dad|parent|aunt|auntie|uncle|cousin|friend)';
const SOMEBODYS_HOME = anyOf(
  `at home, at ([a-z]+ ){0,2}[a-z]+s (house|place|flat|home), at (my |our |a )?${RELATIVE}s, visit (my |our )?${RELATIVE}s?`,
  'zu ?hause, bei (oma|opa|mama|papa|tante|onkel|freunden|(den|meinen) (gross)?eltern)',
  'a la maison(?! d), chez (nous|mamie|pap[aiy]|maman|tata|tante|tonton|(mes|les|des) (grands )?(parents|amis))',
  'a casa (di|dei|dell[ao]|nostra), dalla (nonna|zia|mamma), dal nonno, dallo zio, dai nonni, en casa de',
);
const COORDINATES = /-?\d{1,2}\.\d{3,}\s*,\s*-?\d{1,3}\.\d{3,}/;
// "Piazza Navona at 10:30" holds a number that is no house number.
const CLOCK_TIME = /\b\d\d?([:.h]\d\d\b| ?[ap]m\b)/gi;

export const readsLikeLodging = (text) => LODGING.test(foldText(text).replace(NOT_LODGING, ''));

export const readsLikeBooking = (text) =>
  BOOKING.test(foldText(text).replace(NOT_BOOKING, '')) || BOOKING_CODES.some((pattern) => pattern.test(text));

export function readsLikeAddress(text) {
  const folded = foldText(text.replace(CLOCK_TIME, ''));
  return COORDINATES.test(text) || [SOMEBODYS_HOME, ...STREET_ADDRESSES].some((pattern) => pattern.test(folded));
}

const TYPE_WORDS = {
  parking: anyOf('parking, car park, park (and )?ride, parkhaus, parkplatz, tiefgarage, parcheggio, aparcamiento'),
  food_truck: anyOf('food ?trucks?, imbisswagen'),
  grocery: anyOf(
    'grocer(y|ies), supermarket, supermarkt, reformhaus, supermarche, epicerie, supermercato, alimentari, supermercado',
    'lidl, aldi, tesco, carrefour, conad, mercadona, rewe, edeka, whole foods',
  ),
  event: anyOf('concert, konzert, concerto, concierto, festival, expo, fiera, feria, wedding'),
  restaurant: anyOf(
    'restaurante?, ristorante, trattoria, osteria, pizzeria, bistrot?, brasserie, taverna, taberna, caff?e, coffee',
    'bakery, backerei, boulangerie, patisserie, pasticceria, panaderia, gelateria, gelato, pizza, sushi, tapas',
    'breakfast, brunch, lunch, dinner, fruhstuck, mittagessen, abendessen, dejeuner, diner, colazione, pranzo, cena',
    'desayuno, almuerzo',
  ),
  activity: anyOf(
    '[a-z]*museums?, musee, muse[oi], gallery, galerie, galleria, castle, schloss, chateau, castello, castillo',
    'palace, palais, palazzo, palacio, cathedral, cathedrale, catedral, duomo, basilica, church, [a-z]*kirche, eglise',
    'chiesa, iglesia, temple, shrine, park, parc, parco, parque, gardens?, jardin, giardin[oi], zoo, aquarium',
    'beach, strand, plage, spiaggia, playa, tour, visit[ae]?, [a-z]*fuhrung, walk, hike, wanderung, randonnee, cruise',
  ),
};

/** The type that a typed name suggests, or `other`. A place to sleep wins, since that type is masked in public. */
export function guessStopType(name) {
  if (readsLikeLodging(name)) return 'lodging';
  const folded = foldText(name);
  return Object.keys(TYPE_WORDS).find((type) => TYPE_WORDS[type].test(folded)) ?? 'other';
}
