export default {
  headlines: {
    me: 'Imam celijakiju. Ne smijem jesti gluten.',
    child: 'Moje dijete ima celijakiju i ne smije jesti gluten.',
    partner: 'Osoba koja je sa mnom ima celijakiju i ne smije jesti gluten.',
  },
  avoid:
    'Hrana ne smije sadržavati pšenicu, pšenično brašno, ječam, raž, pir ni običnu zob. Čak i mrvica izaziva tegobe.',
  crossContact:
    'Molim vas, pripremite ovo jelo odvojeno, čistim rukama te s čistim tavama i priborom. Nemojte koristiti ulje ni vodu u kojima se pripremala hrana s glutenom.',
  traps:
    'Glutena ima i u krušnim mrvicama, zapršci, njokima, mlincima, štruklima, pobrašnjenoj ribi i lignjama, buzari s mrvicama, pivu, umaku od soje i nekim ćevapima.',
  trapsInEnglish:
    'Gluten is also in breadcrumbs, roux, gnocchi, mlinci, štrukli, floured fish and squid, buzara made with breadcrumbs, beer, soy sauce and some ćevapi.',
  alsoAvoid: 'Molim vas, izostavite i ove namirnice:',
  foods: {
    lactose: 'laktoza',
    milk: 'mlijeko i svi mliječni proizvodi',
    egg: 'jaja',
    nuts: 'orašasti plodovi',
    peanuts: 'kikiriki i ulje od kikirikija',
    soy: 'soja',
    sesame: 'sezam i sezamovo ulje',
    fish: 'riba, riblji temeljac i riblji umak',
    shellfish: 'rakovi, školjke i drugi mekušci',
    meat: 'meso, perad i mesni temeljac',
    pork: 'svinjetina i svinjska mast',
  },
  questions: [
    'Pripremate li jela bez glutena na odvojenom mjestu?',
    'Imate li zasebnu fritezu za hranu bez glutena?',
    'Kuhate li tjesteninu bez glutena u zasebnoj vodi?',
  ],
  ask: 'Koja jela možete tako pripremiti? Ako niste sigurni, molim vas, recite mi. Hvala!',
};
